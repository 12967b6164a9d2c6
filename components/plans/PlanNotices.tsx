import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { alertFor, alertKey, type PlanAlert } from '@/core/features/plans/alerts';
import { dateOf } from '@/core/basics/time/day';
import { router } from '@/src/navigation/router';
import { useDismissed } from '@/src/plans/useDismissed';
import { usePremium } from '@/src/plans/usePremium';
import { alertWords } from '@/src/plans/words';
import { useToday } from '@/src/store/today';

const ICONS: Record<PlanAlert['kind'], IconName> = {
  trialEnding: 'hourglass-outline',
  grace: 'card-outline',
  retry: 'pause-outline',
  unchecked: 'cloud-offline-outline',
  declined: 'hand-left-outline',
  unanswered: 'time-outline',
  coverEnding: 'hourglass-outline',
  ended: 'leaf-outline',
  coverEnded: 'leaf-outline',
};

export function PlanNotices(): ReactElement | null {
  const today = useToday();
  const alert = alertFor(usePremium(), dateOf(today).toISOString());
  const [dismissed, dismiss] = useDismissed();
  if (!alert) return null;
  const key = alertKey(alert);
  if (dismissed === undefined || dismissed === key) return null;
  return (
    <Notice testID="plan-notice" icon={ICONS[alert.kind]} {...alertWords(alert, today)}>
      <Button small kind="secondary" label="See my plan" onPress={() => router.navigate('/plan')} />
      <Button
        small
        kind="quiet"
        label="Got it, hide this plan notice"
        text="Got it"
        onPress={() => dismiss(key)}
      />
    </Notice>
  );
}
