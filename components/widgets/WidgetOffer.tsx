import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { paychecksInOrder } from '@/core/features/income/incomes';
import { router } from '@/src/navigation/router';
import { useLedger } from '@/src/store/budget';
import { changeWidgetSettings, useWidgetSettings } from '@/src/widgets/settings';

export function WidgetOffer(): ReactElement | null {
  const ledger = useLedger();
  const isDue = useWidgetSettings((settings) => settings?.offered === false);
  if (!isDue || paychecksInOrder(ledger).length === 0) return null;
  return (
    <Notice
      icon="apps-outline"
      title="See it without opening the app"
      body="Put Safe to Spend, a goal or your streak on your Home Screen."
    >
      <Button small label="See widgets" onPress={() => router.navigate('/widgets')} />
      <Button
        small
        kind="quiet"
        label="No thanks to widgets"
        text="No thanks"
        onPress={() => void changeWidgetSettings({ offered: true })}
      />
    </Notice>
  );
}
