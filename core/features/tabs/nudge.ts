import type { Ledger } from '@/core/basics/ledger/ledger';
import { type Cents, formatDecimal, formatMoney } from '@/core/basics/money/formatMoney';
import { type LinkedApp, PAYMENT_APP_NAMES } from './records';
import { isRepayment, type Tab, tabHistory } from './tabs';

export interface Nudge {
  /** Says the amount in words too, as a link is not sure to fill it in. */
  message: string;
  /** Opens the other person in their app, for the user to request the money there. */
  requestLink: string | null;
}

export const ownHandleFor = (ledger: Ledger, app: LinkedApp): string | null =>
  ledger.all('ownHandles')[0]?.[app] ?? null;

function venmoLink(handle: string, txn: 'pay' | 'charge', cents: Cents, note: string): string {
  // Messaging apps end a link at punctuation that encodeURIComponent leaves alone.
  const encoded = encodeURIComponent(note).replace(
    /[!'()*.]/g,
    (mark) => `%${mark.charCodeAt(0).toString(16).toUpperCase()}`,
  );
  return `https://venmo.com/${handle}?txn=${txn}&amount=${formatDecimal(cents)}&note=${encoded}`;
}

const cashAppLink = (handle: string): string => `https://cash.app/$${handle}`;

/** The latest item's description, when that item alone is what is owed. */
function reasonFor(ledger: Ledger, { person, netCents }: Tab): string | undefined {
  const [latest] = tabHistory(ledger, person.id);
  return latest && !isRepayment(latest) && latest.amountCents === netCents ? latest.description : undefined;
}

/** The link pays the user, in the other person's app. Without the user's handle there, it is text only. */
export function nudgeFor(ledger: Ledger, tab: Tab, ownHandle: string | null): Nudge {
  const { name, paymentApp, paymentHandle } = tab.person;
  const reason = reasonFor(ledger, tab);
  const text = `Hey ${name}! Friendly reminder: you owe me ${formatMoney(tab.netCents)}${reason ? ` for ${reason}` : ''}.`;
  if (paymentApp === 'none') return { message: text, requestLink: null };

  const venmo = (handle: string, txn: 'pay' | 'charge'): string =>
    venmoLink(handle, txn, tab.netCents, reason ?? 'Our tab');
  const isVenmo = paymentApp === 'venmo';
  const payLink =
    ownHandle &&
    (isVenmo ? venmo(ownHandle, 'pay') : `${cashAppLink(ownHandle)}/${formatDecimal(tab.netCents)}`);
  return {
    message: payLink ? `${text} You can pay me on ${PAYMENT_APP_NAMES[paymentApp]}: ${payLink}` : text,
    requestLink: paymentHandle && (isVenmo ? venmo(paymentHandle, 'charge') : cashAppLink(paymentHandle)),
  };
}
