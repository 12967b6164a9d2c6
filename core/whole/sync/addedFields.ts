import type { TableName, Tables } from '@/core/basics/ledger/tables';

type Fillers<Row> = { [Field in keyof Row]?: Row[Field] | ((older: Row) => Row[Field]) };

/**
 * Each field that a table has gained since its first release, with the value that an older row gets: a default, or a
 * function of that row. It must be the value that the server's migration gives the same row.
 */
export const ADDED_FIELDS: { [Table in TableName]?: Fillers<Tables[Table]> } = {
  splitSettings: { spreadsBills: null, hasNoBills: false },
  incomes: {
    jobId: null,
    keepsSchedule: false,
    held: null,
    isInBalance: false,
    isRepeat: false,
    splitAt: null,
    answeredAt: null,
  },
  bills: { lateDueDay: null, every: 'month', spread: 'when_needed', addedOn: null },
  bankAccounts: { addedAt: null },
  bankRows: {
    typedOn: null,
    shownOn: null,
    purpose: 'ordinary',
    feeds: ['link'],
    apartFrom: [],
    partnerId: null,
    move: null,
    question: null,
  },
  bankPayees: { treatAs: null },
  encouragements: { reaction: null },
  achievements: { provenAt: null },
  goalContributions: { sourceId: null },
  recurringSplits: { billId: null },
  tabItems: { isPayback: false },
  rothContributions: { fromInvest: false },
  allocations: { earlierCents: null, leftoverCents: 0 },
  balanceChecks: { shifts: {}, cardFlows: { netOut: {}, onTheWayCents: 0 }, spentUnmoved: {} },
  gameSettings: { billReminder: true, checkInReminder: false, flameStyle: 'classic', accent: 'aubergine' },
};
