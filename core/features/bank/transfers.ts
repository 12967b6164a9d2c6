import type { Bill } from '@/core/features/bills/records';
import type { CommandContext } from '@/core/basics/commands/command';
import type { RowSource } from '@/core/basics/ledger/tables';
import { sumCents } from '@/core/basics/money/sum';
import { compareText } from '@/core/basics/text/compareText';
import { daysBetween } from '@/core/basics/time/day';
import { isLinkFeed } from './accounts';
import { billClaimOf } from './billMatch';
import { makeMove, moveMadeBy, unmakeMove } from './madeMoves';
import { datedNear, live } from './nearby';
import { payeeOf } from './payees';
import { type BankRow, namesNoAccount, type Treatment } from './records';
import { JOIN_DAYS } from './sameMoney';
import { release } from './settle';
import { isGap } from './sides';

/** Money takes a few business days to cross between banks. */
export const TRANSFER_DAYS = 5;
/** A card's month, and the weeks allowed for paying it. */
const CARD_DAYS = 56;
const DAYS_TO_PUT_AWAY = 7;

/** Whether a line's text allows the other's account as its far side. "PAYPAL *DEPOP" is no transfer to savings. */
function leadsTo(rows: RowSource, { purpose }: BankRow, other: BankRow): boolean {
  if (purpose === 'wallet' || purpose === 'card')
    return live(rows, 'bankAccounts', other.accountId)?.type === purpose;
  return !namesNoAccount(purpose);
}

/** A bank's line that a wallet's file shows too stands for a whole payment, and not for a top-up. */
const areInOneFile = (a: BankRow, b: BankRow): boolean =>
  a.feeds.some((feed) => !isLinkFeed(feed) && b.feeds.includes(feed));

/** The same transfer as another account shows it. */
function partnerOf(rows: RowSource, row: BankRow): BankRow | undefined {
  const daysOff = ({ date }: BankRow): number => Math.abs(daysBetween(date, row.date));
  return datedNear(rows, 'bankRows', row.date, TRANSFER_DAYS)
    .filter(
      (other) =>
        other.amountCents === row.amountCents &&
        other.direction !== row.direction &&
        other.accountId !== row.accountId &&
        leadsTo(rows, row, other) &&
        leadsTo(rows, other, row) &&
        !other.partnerId &&
        !areInOneFile(row, other) &&
        ['transfer', 'imported', 'waiting'].includes(other.outcome),
    )
    .sort((a, b) => daysOff(a) - daysOff(b) || compareText(a.id, b.id))[0];
}

/** A card's statement has been imported, or expenses that no bank line explains add up to the payment. */
function arePurchasesLogged(rows: RowSource, payment: BankRow): boolean {
  if (rows.where('bankAccounts', 'type', 'card').length > 0) return true;
  const typed = datedNear(rows, 'transactions', payment.date, CARD_DAYS, 0).filter(
    (expense) => expense.bankTxnId === null && !isGap(rows, expense),
  );
  const paid = datedNear(rows, 'bankRows', payment.date, CARD_DAYS, 0).filter(
    ({ purpose, outcome }) => purpose === 'card' && outcome === 'transfer',
  );
  return sumCents(typed) - sumCents(paid) >= payment.amountCents;
}

/** Whether a line only moves the user's own money, as far as can be told without asking. */
export function isTransfer(rows: RowSource, row: BankRow, bills: readonly Bill[]): boolean {
  const { purpose } = row;
  const { treatAs } = payeeOf(rows, row);
  if (treatAs === 'spending' || (namesNoAccount(purpose) && !treatAs) || billClaimOf(rows, row, bills))
    return false;
  if (treatAs || purpose === 'own' || purpose === 'savings' || purpose === 'broker') return true;
  if (partnerOf(rows, row)) return true;
  return purpose === 'card' ? arePurchasesLogged(rows, row) : !!moveMadeBy(rows, row);
}

export const mayAskAbout = ({ direction, purpose }: BankRow): boolean =>
  direction === 'debit' && ['card', 'savings', 'broker', 'transfer'].includes(purpose);

/** Takes a line out of spending. A bucket as `treatAs` also moves its amount there from Spend. */
export function setAside(context: CommandContext, row: BankRow, treatAs: Treatment | null = null): void {
  release(context, row);
  context.update('bankRows', row.id, { outcome: 'transfer', question: null });
  if (treatAs !== 'save' && treatAs !== 'invest') return;
  const { id, amountCents, date } = row;
  context.put('transfers', {
    id,
    fromBucket: 'spend',
    toBucket: treatAs,
    amountCents,
    date,
    createdAt: context.at,
  });
}

/** Undoes all that a transfer did, and answers the line that was its other side. */
export function undoTransfer(context: CommandContext, row: BankRow): BankRow | undefined {
  unmakeMove(context, row);
  context.remove('transfers', row.id);
  context.update('bankRows', row.id, { move: null, partnerId: null, question: null });
  if (!row.partnerId) return undefined;
  context.update('bankRows', row.partnerId, { partnerId: null });
  return context.get('bankRows', row.partnerId);
}

/** The user has moved that amount out of Spend, or logged it from another bucket, as for a Roth contribution. */
function wasMovedByHand(rows: RowSource, { date, amountCents }: BankRow): boolean {
  const moves = datedNear(rows, 'transfers', date, JOIN_DAYS).filter(
    ({ id, fromBucket }) => fromBucket === 'spend' && !rows.peek('bankRows', id),
  );
  const expenses = datedNear(rows, 'transactions', date, JOIN_DAYS).filter(
    ({ bucket, bankTxnId }) => bucket !== 'spend' && bankTxnId === null,
  );
  return [...moves, ...expenses].some((each) => each.amountCents === amountCents);
}

/** A leftover that payday put away has left Spend already, and this may be that money. */
const followsLeftover = (rows: RowSource, { date }: BankRow): boolean =>
  datedNear(rows, 'incomes', date, DAYS_TO_PUT_AWAY, 0).some(
    ({ leftoverChoice }) => leftoverChoice !== null && leftoverChoice !== 'spend',
  );

/** The user can call a line a transfer though its text does not. */
export function asTransfer(context: CommandContext, row: BankRow): BankRow {
  if (!namesNoAccount(row.purpose)) return row;
  context.update('bankRows', row.id, { purpose: 'transfer' });
  return { ...row, purpose: 'transfer' };
}

/** For a line that `isTransfer`: checks off the move that it made, or follows the payee's last answer, or asks. */
export function placeTransfer(context: CommandContext, line: BankRow): void {
  const row = asTransfer(context, line);
  const partner = partnerOf(context, row);
  if (partner) {
    const isSaving = partner.purpose === 'savings' || partner.purpose === 'broker';
    if (!isSaving || partner.outcome !== 'transfer') setAside(context, partner);
    context.update('bankRows', partner.id, { partnerId: row.id });
    context.update('bankRows', row.id, { partnerId: partner.id });
  }
  const move = moveMadeBy(context, row);
  if (move) return makeMove(context, row, move);

  const isExplained =
    !mayAskAbout(row) ||
    (partner && (row.purpose === 'card' || row.purpose === 'transfer')) ||
    context.get('bankAccounts', row.accountId)?.type === 'savings' ||
    wasMovedByHand(context, row);
  if (isExplained) return setAside(context, row);
  const { treatAs } = payeeOf(context, row);
  const isKnown = treatAs === 'counted' || (treatAs !== null && !followsLeftover(context, row));
  setAside(context, row, isKnown ? treatAs : null);
  if (!isKnown) context.update('bankRows', row.id, { question: 'transfer' });
}
