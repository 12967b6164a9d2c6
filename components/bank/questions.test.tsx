import { paidBudget } from '@/core/features/bank/testing/paidBudget';
import { expectSafe, openLink, press, renderApp, screen, waitFor } from '@/src/testing/renderApp';

/** Opens the app on a budget with these bank rows, which only the server can write. */
function open(url, arrange) {
  const budget = paidBudget();
  arrange(budget);
  return renderApp({
    url,
    budget,
    prepare: (server) =>
      server.change((rows) => {
        for (const table of [
          'bankAccounts',
          'bankRows',
          'bankPayees',
          'transactions',
          'detectedSubscriptions',
        ])
          for (const row of budget.all(table)) rows.put(table, row);
      }),
  });
}

test('several questions are one entry on Home, and one list', async () => {
  const server = await open('/', (bank) => {
    bank.run('bill.add', { id: bank.newId(), name: 'Tunebox', amountCents: 999, dueDay: 9, recurring: true });
    bank.spend(2000, { merchant: 'Haircut' });
    bank.charge(2000, 'SHELL OIL');
    bank.charge(2000, 'SUPERCUTS');
    bank.charge(1199, 'TUNEBOX.COM');
    bank.charge(3000, 'TRANSFER TO SAVINGS');
    bank.receive([bank.credit(1500, { descriptor: 'ZELLE FROM JORDAN LEE' })]);
  });
  expect(await screen.findByText('4 things to check')).toBeTruthy();
  await press('Check them');
  await press('Leave it out');
  await press('$20.00 at Supercuts on Jan 8');
  await press('Yes, new price');
  await press('Move it from Spend to Save');
  await press('Done');
  await expectSafe('$168.01');
  await waitFor(() => expect(server.ledger().all('bills')).toMatchObject([{ amountCents: 1199 }]));
});

test('an imported expense can be called a transfer', async () => {
  await open('/', (bank) => bank.charge(3000, 'RIVERBEND'));
  await press(/^Riverbend/);
  await press('It was a transfer, not spending');
  await press('Don’t count it');
  await expectSafe('$250.00');
});

test('a deposit that was left out can be brought back', async () => {
  await open('/questions', (bank) =>
    bank.receive([bank.credit(1500, { descriptor: 'ZELLE FROM JORDAN LEE' })]),
  );
  await press('Leave it out');
  await screen.findByText('Nothing to check');
  await press('Bring back: $15.00, Jordan Lee');
  expect(await screen.findByText('$15.00 came in')).toBeTruthy();
});

test('a dismissed subscription can be brought back, and Keep asks about a bill typed under another name', async () => {
  const server = await open('/bills', (bank) => {
    bank.run('bill.add', { id: bank.newId(), name: 'Music', amountCents: 999, dueDay: 4, recurring: true });
    for (const date of ['2026-11-04', '2026-12-04', '2027-01-04']) bank.charge(999, 'TUNEBOX.COM', { date });
  });
  await press('Dismiss Tunebox');
  await press('Show 1 dismissed');
  await press('Bring back Tunebox');
  await press('Keep Tunebox');
  await press('Yes, same bill');
  await waitFor(() =>
    expect(server.ledger().all('bills')).toMatchObject([{ name: 'Music', matchMerchant: 'Tunebox' }]),
  );
});

test('a debit in unknown words with the amount of a payday move is asked about', async () => {
  await open('/', (bank) => bank.charge(10000, 'NESTLY'));
  await expectSafe('$150.00');
  await openLink('/questions');
  await press('Yes, it was my move');
  await screen.findByText('Nothing to check');
  await openLink('/');
  await expectSafe('$250.00');
});
