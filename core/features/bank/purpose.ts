import type { Cents } from '@/core/basics/money/formatMoney';
import { isState } from './merchants/places';
import { type Purpose, PURPOSES } from './records';
import {
  AT_A_TILL,
  BANK,
  BROKER,
  BY_ACH,
  CARD,
  CASH_OR_CHECK,
  LABELS,
  NOT_A_DEPOSIT,
  PAYMENT,
  SAVINGS,
  SAVINGS_PLACE,
  SHOP,
  THANKS,
  TO_A_PERSON,
  TO_AN_ACCOUNT,
  TO_SAVINGS,
  TRANSFER,
  WALLET,
} from './transferWords';

const TEXT_READ = 200;

interface Described {
  descriptor: string;
  amountCents: Cents;
  isOwnTransfer: boolean;
}

type Labelled = (typeof LABELS)[number][0];

/** What a file's own type and category for a line say of it. */
export const labelledAs = (kind: string, category: string): Labelled | undefined =>
  LABELS.find(([, words]) => words.test(`${kind}\n${category}`))?.[0];

const isShops = (text: string): boolean =>
  !BY_ACH.test(text) && (SHOP.test(text) || isState(/\s([A-Z]{2})[\s\d/]*$/i.exec(text)?.[1] ?? ''));

function purposeIn(text: string, isIn: boolean, isOwn: boolean, labelled?: Labelled): Purpose {
  const isWorded = TRANSFER.test(text) || (!isIn && TO_AN_ACCOUNT.test(text));
  const isTransfer = isWorded || (!!labelled && labelled !== 'ordinary');
  if (!isOwn) {
    if (WALLET.test(text)) return 'wallet';
    if (NOT_A_DEPOSIT.test(text) || (CASH_OR_CHECK.test(text) && !isWorded)) return 'ordinary';
    // People send money to themselves by Zelle, and pay in to a broker by card.
    if (TO_A_PERSON.test(text)) return isIn ? 'ordinary' : 'unclear';
    if (AT_A_TILL.test(text))
      return !isIn && [BROKER, SAVINGS_PLACE, BANK].some((words) => words.test(text))
        ? 'unclear'
        : 'ordinary';
  }
  if (isIn) {
    const isFromOwn = isTransfer ? SAVINGS.test(text) : PAYMENT.test(text) && THANKS.test(text);
    return isOwn || isFromOwn ? 'own' : isTransfer ? 'transfer' : 'ordinary';
  }
  if (BROKER.test(text)) return 'broker';
  if (SAVINGS.test(text) && (isOwn || isTransfer || TO_SAVINGS.test(text))) return 'savings';
  if (CARD.test(text) && (PAYMENT.test(text) || /CRCARD|\b(CARD|CRD)\b/i.test(text))) return 'card';
  if (SAVINGS_PLACE.test(text)) return 'savings';
  if (labelled === 'card' || labelled === 'savings' || labelled === 'broker') return labelled;
  if (isOwn || isTransfer) return isOwn ? 'own' : 'transfer';
  if (labelled === 'ordinary' || isShops(text)) return BANK.test(text) ? 'unclear' : 'ordinary';
  return BANK.test(text) && !PAYMENT.test(text) ? 'transfer' : 'unclear';
}

/** `purposeOf` for lines whose text is this one, but for its numbers. */
export function purposeReader(
  descriptor: string,
): (line: Described, ownMasks: readonly string[], labelled?: Labelled) => Purpose {
  const text = descriptor.slice(0, TEXT_READ);
  const isTransfer = TRANSFER.test(text);
  const known: Purpose[] = [];
  return (line, ownMasks, labelled) => {
    const isIn = line.amountCents > 0;
    // "TRANSFER TO SAV ...7730", where 7730 ends one of the user's accounts.
    const numbers = isTransfer && line.descriptor.slice(0, TEXT_READ).match(/\d+/g);
    const isOwn = line.isOwnTransfer || (!!numbers && numbers.some((digits) => ownMasks.includes(digits)));
    const label = labelled ? PURPOSES.indexOf(labelled) + 1 : 0;
    return (known[(isIn ? 1 : 0) + (isOwn ? 2 : 0) + 4 * label] ??= purposeIn(text, isIn, isOwn, labelled));
  };
}

/** What a line's text says about where the money went, or came from. */
export const purposeOf = (line: Described, ownMasks: readonly string[]): Purpose =>
  purposeReader(line.descriptor)(line, ownMasks);
