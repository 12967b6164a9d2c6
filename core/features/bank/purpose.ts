import type { Cents } from '@/core/basics/money/formatMoney';
import type { Purpose } from './records';

const TEXT_READ = 200;

const TRANSFER = /\b(TRANSFER(RED)?|XFER|TRNSFR|TFR|P2P)\b/i;
const TO_A_PERSON = /\b(ZELLE|APPLE CASH|WESTERN UNION|REMITLY|MONEYGRAM)\b/i;
const WALLET = /\b(VENMO|PAYPAL|CASH ?APP|SQUARE CASH)\b|\bPP ?\*/i;
/** A card was used at a till, so "Fidelity Pizza" is a shop. */
const AT_A_TILL = /\b(POS|CHECK ?CARD|CHKCARD|PURCHASE|PUR|DEBIT CARD|AUTHORIZED ON)\b|\b(SQ|TST) ?\*/i;
const PAYMENT = /\b(E-?)?(PAYMENTS?|PAYMNT|PYMTS?|PMTS?|AUTO ?PAY|PAY)\b/i;
const CARD =
  /\b((CREDIT|CR|BANK) ?(CARD|CRD)|CRCARD\w*|CARDMEMBER|CARD (ENDING|SERVICES|SRVC|ONLINE)|APPLE ?CARD|TO (\w+ ){0,3}(CARD|CRD|VISA|MASTERCARD)|AMEX|AMERICAN EXPRESS|DISCOVER|BARCLAYCARD|SYNCHRONY|COMENITY|CITI|CAPITAL ONE)\b/i;
const THANKS = /\bTHANK ?YOU\b/i;
const SAVINGS = /\b(SAVINGS?|SAV|SVGS?|SV|MONEY MARKET|HYSA)\b/i;
/** "Savings" as the account that money went to, and not as a word in a shop's name. */
const TO_SAVINGS = /\b(TO|ACH|DEPOSIT|BANK|ONLINE|ACCOUNT|ACCT)\b|\bSAVINGS\W*$/i;
/** Banks that people open for their savings. */
const SAVINGS_BANK = /\b(ALLY BANK|MARCUS|GOLDMAN SACHS BA\w*|SYNCHRONY BANK|CIT BANK)\b/i;
const BROKER =
  /\b(BROKERAGE|INVESTMENTS?|INVEST|SECURITIES|ROTH|FIDELITY|FID BKG|VANGUARD|SCHWAB|ROBINHOOD|E\*? ?TRADE|AMERITRADE|WEBULL|ACORNS|STASH|BETTERMENT|WEALTHFRONT|M1 FINANCE|MERRILL|EDWARD JONES)\b/i;
const NOT_A_DEPOSIT = /\b(FEES?|INTEREST|DIVIDEND|PAYROLL|LOAN|INSURANCE)\b/i;

interface Described {
  descriptor: string;
  amountCents: Cents;
  isOwnTransfer: boolean;
}

function purposeIn(text: string, isIn: boolean, isOwn: boolean): Purpose {
  const isTransfer = TRANSFER.test(text);
  if (!isOwn) {
    if (WALLET.test(text)) return 'wallet';
    if (TO_A_PERSON.test(text) || AT_A_TILL.test(text) || NOT_A_DEPOSIT.test(text)) return 'ordinary';
  }
  if (isIn) {
    const isFromOwn = isTransfer ? SAVINGS.test(text) : PAYMENT.test(text) && THANKS.test(text);
    return isOwn || isFromOwn ? 'own' : isTransfer ? 'transfer' : 'ordinary';
  }
  if (BROKER.test(text)) return 'broker';
  const isSaving = SAVINGS.test(text) && (isOwn || isTransfer || TO_SAVINGS.test(text));
  if (isSaving || SAVINGS_BANK.test(text)) return 'savings';
  if (CARD.test(text) && (PAYMENT.test(text) || /CRCARD|\b(CARD|CRD)\b/i.test(text))) return 'card';
  return isOwn ? 'own' : isTransfer ? 'transfer' : 'ordinary';
}

/** `purposeOf` for lines whose text is this one, but for its numbers. */
export function purposeReader(descriptor: string): (line: Described, ownMasks: readonly string[]) => Purpose {
  const text = descriptor.slice(0, TEXT_READ);
  const isTransfer = TRANSFER.test(text);
  const known: Purpose[] = [];
  return (line, ownMasks) => {
    const isIn = line.amountCents > 0;
    // "TRANSFER TO SAV ...7730", where 7730 ends one of the user's accounts.
    const numbers = isTransfer && line.descriptor.slice(0, TEXT_READ).match(/\d+/g);
    const isOwn = line.isOwnTransfer || (!!numbers && numbers.some((digits) => ownMasks.includes(digits)));
    return (known[(isIn ? 1 : 0) + (isOwn ? 2 : 0)] ??= purposeIn(text, isIn, isOwn));
  };
}

/** What a line's text says about where the money went, or came from. */
export const purposeOf = (line: Described, ownMasks: readonly string[]): Purpose =>
  purposeReader(line.descriptor)(line, ownMasks);
