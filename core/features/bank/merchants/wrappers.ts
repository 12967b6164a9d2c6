const anyOf = (words: string): string => `(?:${words.trim().split(/\s+/).join('|').replaceAll('_', ' ')})`;

/** Words that only a bank puts first. */
const BANK_WORD = anyOf(`
  (?:DEBIT|CHECK|CHK|DBT|CREDIT|VISA|ATM|BANK|RECURRING|PURCHASE)_?(?:CARD|CRD|CD) CHKCARD CKCD
  PURCHASE(?:_WITH_CASH_BACK_\\$\\s?[\\d.,]+)? PURCH PUR DEBIT(?:_CHIP)? DEB DBT POS\\d*(?:_(?:WD|DB|TRAN))? POINT_OF_SALE VISA MASTERCARD MASTERMONEY DDA ACH EFT W/D WDL
  WITHDRAWAL WITHDRAW DEPOSIT DIRECT_DEP PAYMENT PYMT PMT PMNT(?:_SENT)? BILL_?PAY PAID(?=_TO|_FROM) HOME_BANKING TAP_TO_PAY
  REFUND REVERSAL ADJUSTMENT PENDING (?:NON-?)?RECURRING RECUR (?:EARLY_PAY_)?PAYROLL(?=_[A-Z]{3}) \\([A-Z]{3}\\)
  PRE-?AUTH(?:ORIZED|ORIZATION)? AUTHORI[SZ]ED CONTACTLESS (?:WITH|W/O?)_PIN NON-PIN TRANSACTION TXN MONEY_TRANSFER(?=_AUTH)
  APLPAY APPLE_PAY GGLPAY GOOGLE_PAY ORIG_CO_NAME PAYPAL_(?:DES:)?INST_XFER(?:_ID)? PAYPAL_PURCHASE`);

/** Words that also begin names, as in "Card Kingdom". They go only with a bank's word or number after them. */
const EVERYDAY_WORD = anyOf(`
  CARD CHECK CREDIT MOBILE DIGITAL ONLINE ELECTRONIC EXTERNAL DIRECT MERCHANT INTERNATIONAL INTL FOREIGN
  WEB PIN SIG SIGNATURE RETURN SALE POINT AP ON REF MC ENDING IN MISC AUTOMATIC WALLET
  ATM CHK CRD DB VSA EXT AUT DATE TERMINAL BILL CHECKING RETAIL E-?COMMERCE`);

/** A card's digits, a date, a time or a trace number. Short numbers are names: "24 Hour Fitness". */
const NUMBER = anyOf(`
  [#*X.]*\\d{4,} [A-Z]{1,3}\\d{6,} [A-Z]\\d{3}(?=_DATE) \\d\\d?[/-]\\d\\d?(?:[/-]\\d{2,4})? \\d{4}-\\d\\d-\\d\\d
  \\d\\d?:\\d\\d(?::\\d\\d)?(?:_?[AP]M|[AP])? (?:JAN|FEB|MAR|APR|MAY|JUN|JUL|AUG|SEP|OCT|NOV|DEC)_\\d\\d`);

const GAP = '[\\s:/,*-]';
const LINK = anyOf('AT FROM TO RETURN CREDIT(?=\\s*-) PIN(?=\\s*-) CARD(?=\\s*-)');
const WRAPPER = new RegExp(
  `^(?:${EVERYDAY_WORD}[\\s:#/-]+){0,4}(?:${BANK_WORD}(?:${GAP}+${LINK})?(?:${GAP}+|$)|${NUMBER}(?:,?\\s${GAP}*|$))`,
  'i',
);

const PERSON_TO_PERSON = new RegExp(
  `^.*\\bZELLE\\b(?:${GAP}+${anyOf('PAYMENT PMT MONEY TRANSFER INSTANT DEBIT CREDIT SENT RECEIVED TO FROM')}\\b)*${GAP}+(?=[A-Z])`,
  'i',
);
const ACH_CREDIT = /^(ACH|PREAUTHORIZED|POS|VISA|DBT) CREDIT\b/i;

/** Those who charge a card on a shop's behalf. Most go by three letters or fewer, or have no vowel. */
const PROCESSOR_NAME = anyOf(`
  [A-Z0-9]{1,3} [B-DF-HJ-NP-TV-XZ]{4,5} PAYPAL GOOGLE VENMO CASH_?APP SQUARE TOAST CLOVER STRIPE SUMUP
  I?ZETTLE PADDLE(?:\\.NET)? SHOPIFY KLARNA AFTERPAY SEZZLE INTUIT`);
/** An order code after the star shows that the shop came before it: "UPS*1Z4471". */
const NO_CODE = '(?!\\s|[^\\sAEIOUY]{6}|[A-Z]{0,2}\\d\\S*\\d\\S*\\d)';
const PROCESSOR = new RegExp(`^(?:${PROCESSOR_NAME}[\\s_]*\\*\\s*|SP\\s+)${NO_CODE}`, 'i');

/** A descriptor without what the bank and the card processor put before the name. Several can be stacked. */
export function unwrap(descriptor: string): string {
  let text = descriptor.replace(PERSON_TO_PERSON, '');
  for (let before = ''; before !== text;) {
    before = text;
    text = text.replace(ACH_CREDIT, 'ACH').replace(WRAPPER, '').replace(PROCESSOR, '');
  }
  return text;
}
