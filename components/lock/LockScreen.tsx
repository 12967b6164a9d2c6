import { type ReactElement, useEffect } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Curtain } from '@/components/ui/Curtain';
import { unlock } from '@/src/lock/appLock';

export function LockScreen(): ReactElement {
  useEffect(() => {
    void unlock();
    Keyboard.dismiss();
    // A link can open a form behind the lock.
    const shows = Keyboard.addListener('keyboardDidShow', Keyboard.dismiss);
    return () => shows.remove();
  }, []);

  return (
    <Curtain testID="lock-screen" title="Your budget is locked">
      <Button icon="lock-open-outline" label="Unlock" onPress={() => void unlock()} />
    </Curtain>
  );
}
