import type { ReactElement } from 'react';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { showToast } from '@/components/ui/Toast';
import { setAppLock, useAppLock } from '@/src/lock/appLock';
import { deviceLock } from '@/src/platform/deviceLock';

async function change(isOn: boolean): Promise<void> {
  const canAsk = await deviceLock.isSet();
  if (isOn && !canAsk) return showToast('Set a passcode in your phone’s settings first.');
  if (canAsk && !(await deviceLock.ask(isOn ? 'Turn on App lock' : 'Turn off App lock'))) return;
  await setAppLock(isOn).catch(() => showToast('Not saved. Free up some space on your phone and try again.'));
}

export function AppLockRow(): ReactElement {
  return (
    <SwitchRow
      icon="finger-print-outline"
      label="App lock"
      hint="Open with your face, finger or passcode"
      value={useAppLock(({ isOn }) => isOn)}
      onChange={(isOn) => void change(isOn)}
    />
  );
}
