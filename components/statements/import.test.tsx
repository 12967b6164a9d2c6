import { within } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { testBudget } from '@/core/testing/testBudget';
import { currentRoute, fireEvent, openLink, press, renderApp, screen } from '@/src/testing/renderApp';

const mockCopy = { size: 0, bytes: jest.fn(), delete: jest.fn() };
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  ...jest.requireActual('expo-file-system'),
  File: jest.fn(() => mockCopy),
}));

async function pick(rows, size = 100) {
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ name: 'activity.csv', uri: 'file:///copy' }],
  });
  mockCopy.size = size;
  mockCopy.bytes.mockClear().mockResolvedValue(Uint8Array.from(Buffer.from(rows.join('\n'), 'latin1')));
  await press('pick-file');
}

function open(url = '/import') {
  const budget = testBudget();
  budget.earn(50000);
  budget.today = '2027-01-15';
  budget.spend(1800, { merchant: 'Taco Loco' });
  return renderApp({ url, budget });
}

const STATEMENT = [
  'Date,Description,Amount,Status',
  '01/13/2027,MOON CAFÉ #2,-10.00,Posted',
  '01/15/2027,SQ *TACO LOCO,-21.60,Posted',
  '01/15/2027,BOBA BARN,-6.45,Pending',
];

test('a file is previewed, imported and undone', async () => {
  await open();
  await pick(STATEMENT);
  expect(mockCopy.delete).toHaveBeenCalled();
  expect(screen.getByLabelText(/^Match your entries, .*, 1$/)).toBeOnTheScreen();
  await press(/^Skipped, .*, 1$/);
  expect(screen.getByText(/^Still pending/)).toBeOnTheScreen();
  await press(/^New expenses, .*, 1$/);
  expect(screen.getByText('Moon Café')).toBeOnTheScreen();

  await press('submit');
  expect(await screen.findByText('1 expense added. 1 matched what you had logged.')).toBeOnTheScreen();
  expect(screen.getByText('$218.40')).toBeOnTheScreen();
  await press('Undo this import');
  expect(await screen.findByText('Import undone')).toBeOnTheScreen();
  await openLink('/');
  expect(screen.getByTestId('safe-to-spend')).toHaveTextContent('$232.00');
});

test('the same file again has nothing new, and the last import can be undone later', async () => {
  await open('/activity');
  await press('Import a statement');
  await pick(STATEMENT);
  await press('submit');
  await press('import-done');
  expect(currentRoute().name).toBe('/activity');

  await press('Import a statement');
  await pick(STATEMENT);
  expect(screen.getByLabelText('Nothing new to import')).toBeDisabled();
  await press('Back');
  await press('Undo your last import');
  await press('Undo import');
  expect(await screen.findByText('Import undone')).toBeOnTheScreen();
  expect(screen.queryByText('Your last import')).toBeNull();
});

test('unknown columns are asked about once, and money in and out can be swapped', async () => {
  const unknown = [
    'A,B,C,D',
    '01/13/2027,MOON PIZZA,10.00,',
    '01/14/2027,GRANDMA,,20.00',
    '01/14/2027,KIOSK,1.00,',
  ];
  await open();
  await pick(unknown);
  expect(screen.getByTestId('submit')).toBeDisabled();
  await press('Out and in apart');
  fireEvent.press(within(screen.getByLabelText('Money out')).getByLabelText('C: 10.00'), { nativeEvent: {} });
  fireEvent.press(within(screen.getByLabelText('Money in')).getByLabelText('D: 20.00'), { nativeEvent: {} });
  await press('submit');
  expect(screen.getByLabelText(/^New expenses, .*, 2$/)).toBeOnTheScreen();
  await press(/Swap them/);
  expect(screen.getByLabelText(/^New expenses, .*, 1$/)).toBeOnTheScreen();

  await press('Back');
  await pick(unknown);
  expect(screen.getByLabelText(/^New expenses, .*, 2$/)).toBeOnTheScreen();
});

test('unclear dates are asked about', async () => {
  await open();
  await pick(['Date,Payee,Amount', '09/01/2027,KIOSK,-1.00', '12/01/2027,KIOSK,-2.00']);
  await press('January 9, 2027');
  expect(screen.getByText('Jan 9 to Jan 12')).toBeOnTheScreen();
});

test('a PDF is told what to download, and a huge file is never read', async () => {
  await open();
  await pick(['%PDF-1.7']);
  expect(screen.getByText(/That is a PDF.*CSV, OFX or QFX/)).toBeOnTheScreen();
  await pick([], 20_000_001);
  expect(screen.getByText(/over 20 MB/)).toBeOnTheScreen();
  expect(mockCopy.bytes).not.toHaveBeenCalled();
});

test('a file of two accounts is imported one account after the other', async () => {
  await open();
  await pick([
    'Account,Date,Description,Amount',
    'Checking 4821,01/13/2027,MOON CAFÉ #2,-10.00',
    'Checking 4821,01/13/2027,ONLINE TRANSFER,-40.00',
    'Savings 7730,01/13/2027,ONLINE TRANSFER,40.00',
  ]);
  expect(screen.getByLabelText('Checking ••4821')).toBeChecked();
  await press('submit');
  await press('Next: Savings ••7730');
  expect(screen.getByLabelText(/^Transfers, .*, 1$/)).toBeOnTheScreen();
  await press('submit');
  expect(await screen.findByText('$222.00')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Next/)).toBeNull();
});
