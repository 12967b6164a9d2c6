import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { ledgerOf } from '@/core/basics/ledger/rowStore';
import { paychecksInOrder } from '@/core/features/income/incomes';

/** Calls the API as whoever is signed in on the page. */
export async function callApi(page: Page, path: string, data = {}) {
  const { token } = JSON.parse((await page.evaluate(() => localStorage.getItem('session')))!);
  const response = await page.request.post(path, { data, headers: { authorization: `Bearer ${token}` } });
  return response.json();
}

/** An address for every route in `app/`, with ids from the signed-in account. A parent's screens need a link, and are left out. */
export async function screenUrls(page: Page): Promise<string[]> {
  const ledger = ledgerOf((await callApi(page, '/sync', { cursor: 0, commands: [] })).changes);
  const idOf = (table) => ledger.all(table)[0]?.id;
  const goalId = ledger.all('goals').find(({ status }) => status === 'active')?.id;
  const payday = paychecksInOrder(ledger).at(-1)?.date;
  const filledIn = {
    '/index': ['/'],
    '/bucket/[name]': ['/bucket/spend', '/bucket/invest'],
    '/expense/[id]': [`/expense/${idOf('transactions')}`],
    '/income/[id]': [`/income/${idOf('incomes')}`],
    '/transfer/[id]': [`/transfer/${idOf('transfers')}`],
    '/teen/[id]': [],
    '/teen-split/[id]': [],
    '/bill': [`/bill?id=${idOf('bills')}`],
    '/goal': [`/goal?id=${goalId}`],
    '/goal-entry': [`/goal-entry?goalId=${goalId}`],
    '/goal-purchase': [`/goal-purchase?id=${goalId}`],
    '/pay-back': [`/pay-back?personId=${idOf('people')}`],
    '/person': [`/person?id=${idOf('people')}`],
    '/recap': [`/recap?payday=${payday}`],
    '/share': ['/share', `/share?payday=${payday}`],
    '/repayment': [`/repayment?personId=${idOf('people')}`],
    '/tab-item': [`/tab-item?personId=${idOf('people')}`],
  };
  return readdirSync(join(__dirname, '../../app'), { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !/_layout|\+/.test(file))
    .map((file) => `/${file.replaceAll('\\', '/').replace(/^\(tabs\)\/|\.tsx$/g, '')}`)
    .sort()
    .flatMap((route) => filledIn[route] ?? route);
}
