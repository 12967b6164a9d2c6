import type { ReactElement } from 'react';
import { orToast } from '@/components/forms/act';
import { Button } from '@/components/ui/Button';
import { confirm } from '@/components/ui/Confirm';
import { Notice } from '@/components/ui/Notice';
import { dayOf } from '@/core/basics/time/day';
import { shortDate } from '@/core/basics/time/dayLabels';
import { type Account, LOST_MAILBOX_WAIT_DAYS } from '@/core/features/auth/account';
import { api } from '@/src/api/client';
import { useToday } from '@/src/store/today';

interface LostMailboxProps {
  account: Account;
  onStarted: () => Promise<unknown>;
}

/** The way to a new address for someone whose old one has closed. */
export function LostMailbox({
  account: { user, mailboxWait },
  onStarted,
}: LostMailboxProps): ReactElement | null {
  const today = useToday();

  async function start(): Promise<void> {
    const isSure = await confirm({
      title: `Change it in ${LOST_MAILBOX_WAIT_DAYS} days?`,
      body: `We’ll warn ${user.email}, in case this isn’t you. After ${LOST_MAILBOX_WAIT_DAYS} days you can pick a new email on this device.`,
      yes: 'Start the wait',
    });
    if (isSure && (await orToast(api.post('/api/account/lost-mailbox')))) await onStarted();
  }

  if (!user.email) return null;
  if (!mailboxWait)
    return <Button kind="quiet" label="I can’t open that email" onPress={() => void start()} />;
  const endsAt = new Date(mailboxWait.endsAt);
  return (
    <Notice
      icon="time-outline"
      title={`Come back after ${shortDate(dayOf(endsAt), today)}`}
      body="Then you can pick a new email here, with no code to the old one. Stay signed in on this device until you have."
    />
  );
}
