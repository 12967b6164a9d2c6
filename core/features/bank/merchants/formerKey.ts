import type { CommandContext } from '@/core/basics/commands/command';
import { cleanText } from '@/core/basics/text/cleanText';
import { holdsName, keyOf } from '../merchant';
import { addSighting, payeeOf } from '../payees';
import { type BankRow, payeeId } from '../records';
import { isState } from './places';

// Up to 1.1.0 a key kept more of the descriptor. Accounts hold such keys but no descriptors, so the only way
// to find one is to read a new line by those rules. They must not change.
const PREFIXES = [
  /^(POS|ACH|DBT|VISA) (DEBIT|CREDIT|PURCHASE|DEPOSIT|WITHDRAWAL|CRD)\b/i,
  /^(CHECK ?CARD|CHKCARD|DEBIT CARD|POS|PENDING|REFUND|DIRECT DEP(OSIT)?)\b/i,
  /^(RECURRING )?(PURCHASE|PAYMENT)( RETURN)?( AUTHORIZED ON)?\b/i,
  /^ORIG CO NAME:/i,
  /^ZELLE (PAYMENT )?(FROM|TO)\b/i,
  /^PAYPAL (DES:)?INST XFER( ID:)?/i,
  /^(SQ|TST|PAYPAL|PP|SP|PY|DD|IN|FS|GOOGLE|VENMO|CASH APP) ?\*/i,
  /^(\d{4,}|\d\d?\/\d\d?(\/\d{2,4})?|[-:*#]+)(?= )/,
];
const ACH_FIELDS = /\s(DES|(CO |PPD |WEB |ORIG )?ID|INDN|CO ENTRY DESCR|SEC|CONF|REF) ?[:#].*/i;
const WEB_ENDING = /\.(COM|NET|ORG|IO|TV|CO)\b\S*/gi;
const REFERENCE = /^#|\d.*\d.*\d|\d\/\d|^(?=.{6}).*\d/;
const TRAILING_WORD =
  /^(INC|LLC|LTD|CORP|USA?|STORE|PAYROLL|PPD|DIR|DIRECT|DEP|RECURRING|REFUND|REF|ON|-+)[.,]?$/i;

/** The key under which an account from 1.1.0 or earlier knows this descriptor. */
export function formerKeyOf(descriptor: string): string {
  const text = cleanText(descriptor.slice(0, 200));
  const prefix = PREFIXES.find((pattern) => pattern.test(text));
  if (prefix) return formerKeyOf(text.replace(prefix, ''));
  const [first = '', ...rest] = cleanText(
    text.replace(ACH_FIELDS, '').replace(WEB_ENDING, ' ').replace(/\*/g, ' ').replace(/#/g, ' #'),
  ).split(' ');
  const end = rest.findIndex((word) => REFERENCE.test(word));
  const words = [first.replace(/(\D{3})\d{4,}$/, '$1'), ...(end < 0 ? rest : rest.slice(0, end))];
  if (words.length > 2 && end < 0 && /^[A-Z]+$/.test(words.at(-1)!) && isState(words.at(-1)!)) words.pop();
  while (words.length > 1 && TRAILING_WORD.test(words.at(-1)!)) words.pop();
  return keyOf(words.join(' '));
}

/** Moves a payee's history, answers and subscriptions to today's key, the first time that it is seen again. */
export function adoptFormerKey(
  context: CommandContext,
  line: Pick<BankRow, 'direction' | 'merchantKey'>,
  formerKey: string,
): void {
  const { direction, merchantKey } = line;
  // A key without the name, such as "recurring card purchase", stood for many shops at once.
  if (formerKey === merchantKey || !holdsName(formerKey, merchantKey)) return;
  const former = context.get('bankPayees', payeeId(direction, formerKey));
  if (!former) return;
  const { id, sightings } = payeeOf(context, line);
  context.put('bankPayees', { ...former, id });
  for (const sighting of sightings) addSighting(context, { direction, merchantKey, ...sighting });
  context.remove('bankPayees', former.id);
  if (direction === 'credit') return;
  for (const subscription of context.where('detectedSubscriptions', 'merchantKey', formerKey)) {
    context.update('detectedSubscriptions', subscription.id, { merchantKey });
  }
}
