// How US banks, credit unions, brokers and teen accounts word a statement's lines.

/** Any of these as whole words, where `_` is a space. An underscore in the text parts words too. */
const anyOf = (words: string): RegExp =>
  new RegExp(
    `(?:^|[^A-Z0-9])(?:${words.trim().split(/\s+/).join('|').replaceAll('_', ' ')})(?![A-Z0-9])`,
    'i',
  );

export const TRANSFER = anyOf(`
  (E|WEB|EXT)?(TRANSFER(RED|S)?|XFER|XFR|TRA?NSFR?|TRSFR?|TFR) TRF P2P A2A ME2ME MOVED_TO FUNDS_TRAN`);
export const TO_AN_ACCOUNT = anyOf('TO_(CHECKING|CHK|CK|SHARE|ACCT|ACCOUNT)');
export const TO_A_PERSON = anyOf('ZELLE APPLE_CASH WESTERN_UNION REMITLY MONEYGRAM');
export const WALLET = /\b(VENMO|PAYPAL|CASH ?APP|SQUARE CASH)\b|\bPP ?\*/i;
/** A card was used at a till, so "Fidelity Pizza" is a shop. */
export const AT_A_TILL =
  /\b(POS|CHECK ?CARD|CHKCARD|PURCHASE|PUR|DEBIT CARD|AUTHORIZED ON)\b|\b(SQ|TST) ?\*/i;
export const CASH_OR_CHECK = /\bATM\b|\bCASH (WITHDRAWAL|ADVANCE)|^CHECK\b/i;
export const NOT_A_DEPOSIT = anyOf('FEES? INTEREST DIVIDEND PAYROLL LOAN INSURANCE');

export const PAYMENT = anyOf('(E-?)?(PAYMENTS?|PAYMNT|PYMTS?|PMTS?|AUTO_?PAY|PAY)');
export const CARD = anyOf(`
  (CREDIT|CR|BANK)_?(CARD|CRD) CRCARD\\w* CARDMEMBER CARD_(ENDING|SERVICES|SRVC|ONLINE) APPLE_?CARD
  TO_(\\w+_){0,3}(CARD|CRD|VISA|MASTERCARD) AMEX AMERICAN_EXPRESS DISCOVER BARCLAY(S|CARD) SYNCHRONY COMENITY CITI
  CAPITAL_ONE CREDIT_ONE ACH_(\\w+_){1,3}CARD(?=.*(PMT|PYMT|PAYMENT))`);
export const THANKS = anyOf('THANK_?YOU');

export const SAVINGS = anyOf('SAVINGS? SAV SVGS? SV MONEY_MARKET MMA HYSA WAY2SAVE');
/** "Savings" as the account that money went to, and not as a word in a shop's name. */
export const TO_SAVINGS = /\b(TO|ACH|DEPOSIT|BANK|ONLINE|ACCOUNT|ACCT)\b|\bSAVINGS\W*$/i;
/** Banks and apps that people open for their savings, and what banks call their own ways to save. */
export const SAVINGS_PLACE = anyOf(`
  ALLY_BANK MARCUS_(BY|GS|BANK|ACH|TRANSFER) GOLDMAN_SACHS_BA\\w* (SYNCHRONY|CIT|BASK|BARCLAYS|LENDINGCLUB)_BANK
  UFB_DIRECT EVERBANK OPENBANK QAPITAL TREASURY_?DIRECT KEEP_THE_CHANGE SAVE_AS_YOU_GO SAVE_WHEN_I_GET_PAID
  AUTO_?SAVE ^ROUND[-_]?UPS?(?=_?(TO|FROM|TRANSFER|$)) TO_(\\w+_){0,3}(VAULT|POD|POCKET|EMERGENCY_FUND|CLUB_ACCOUNT)`);
export const BROKER = anyOf(`
  BROKERAGE INVESTMENTS? INVEST(ING)? SECURITIES ROTH(?!'S) IRA_CONTRIB\\w* 529_(PLAN|CONTRIB\\w*) FIDELITY FID_BKG
  VANGUARD VGI SCHWAB ROBINHOOD E\\*?_?TRADE MSPBNA MORGAN_STANLEY AMERITRADE WEBULL ACORNS STASH BETTERMENT
  WEALTHFRONT M1_(FINANCE|PAYMENTS) MERRILL EDWARD_JONES INTERACTIVE_BROK\\w* APEX_CLEARING DRIVEWEALTH MOOMOO
  TASTYTRADE FIRSTRADE STOCKPILE FUNDRISE COINBASE T\\.?_?ROWE_PRICE AMERICAN_FUNDS AMERIPRISE RAYMOND_JAMES JPMS`);
/** Where anyone might have an account, or a loan. */
export const BANK = anyOf(`
  (?<!(FOOD|BLOOD|PIGGY)_)BANK(?!_(ST|STREET|CARD)) CREDIT_UNION FCU (?<=_)CU BANCORP JPMORGAN WELLS_FARGO BK_?OF_?AMER\\w*
  CITIBANK CAPITAL_ONE PNC TRUIST USAA NAVY_FEDERAL NFCU PENFED BECU ALLIANT SOFI CHIME VARO REVOLUT GREENLIGHT
  STEP_MOBILE FINCO_SERVICES GOHENRY BUSYKID FAMZOO TILL_FINANCIAL`);

/** What a card network adds to a shop's name: a store number, a processor's star, a web address or a phone number. */
export const SHOP = /# ?\d|\*|\.(COM|NET|ORG|CO)\b|\d{3}-\d{3}-?\d{4}/i;
/** Such a line has numbers and stars of its own. */
export const BY_ACH = anyOf('ACH EFT PPD (WEB|CO)_ID DES EXTERNAL CONF(IRMATION)? REF');

/** What a file's type and category columns call a line, likeliest first. */
export const LABELS = [
  ['card', /credit.card.payment/i],
  ['savings', /^(savings?|round.?ups?)$/im],
  ['broker', /^invest(ments?|ing)?$/im],
  ['transfer', /transfer|xfer/i],
  ['ordinary', /\b(pos|visa|sale|purchase)\b|card/i],
] as const;
