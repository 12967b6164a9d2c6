import { countOf } from '@/core/basics/text/countOf';
import { paychecksInOrder } from '@/core/features/income/incomes';
import type { Source } from '../todo';

export const wrongClock: Source = (_ledger, _today, { hasClockTrouble }) =>
  hasClockTrouble ? [{ urgency: 'urgent', title: 'Check this device’s date', route: '/unsent' }] : [];

export const loss: Source = (_ledger, _today, { hasLoss }) =>
  hasLoss ? [{ urgency: 'urgent', title: 'Some changes were lost on our server', route: '/unsent' }] : [];

export const refused: Source = (_ledger, _today, { refusedCount }) =>
  refusedCount > 0
    ? [{ urgency: 'urgent', title: `${countOf(refusedCount, 'change')} couldn’t be saved`, route: '/unsent' }]
    : [];

export const reminderOffer: Source = (ledger, _today, { mayOfferReminders }) =>
  mayOfferReminders && paychecksInOrder(ledger).length > 0
    ? [{ urgency: 'whenever', title: 'Payday reminders?', route: '/settings' }]
    : [];

export const widgetOffer: Source = (ledger, _today, { mayOfferWidgets }) =>
  mayOfferWidgets && paychecksInOrder(ledger).length > 0
    ? [{ urgency: 'whenever', title: 'See it without opening the app', route: '/widgets' }]
    : [];
