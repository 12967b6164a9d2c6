import { millisecondsInDay as DAY } from 'date-fns/constants';
import { balances } from '@/core/features/buckets/balances';
import { argsFor, commandNames } from '@/core/testing/argsFor';
import { seededRandom } from '@/core/testing/seededRandom';
import { dayOf } from '@/core/basics/time/day';
import { assertConverged, assertMoneyAddsUp, assertNothingLost, assertSentAgain } from './invariants';
import { simulatedAccount } from './simulatedAccount';
import { settle, simulatedDevice } from './simulatedDevice';

const CLOCK_ERRORS = [
  0,
  0,
  0,
  0,
  DAY / 2,
  DAY,
  -DAY,
  45 * DAY,
  -400 * DAY,
  3_000 * DAY,
  -9_800 * DAY,
  -20_000 * DAY,
];
const MOST_EXTRA_STEPS = 2_000;

/**
 * One seeded life of an account on three devices, one of them with two tabs. It throws if they end up wrong.
 * `accepted` gathers the names of the commands that changed something on the server.
 * `favour` names a command to work towards: the life goes on until it has taken effect.
 */
export async function simulate(
  db,
  seed: number,
  { accepted = new Set(), beforeRequest = undefined, favour = '' } = {},
) {
  const random = seededRandom(seed);
  let time = new Date(2027, 0, random.int(1, 365), 12).getTime();
  const account = await simulatedAccount(db, random, { accepted, beforeRequest, now: () => time });
  const { userId, idsIn } = account;
  const today = () => dayOf(new Date(time));
  /** Requests and answers on their way. They arrive in any order. */
  const wire = [];
  let isCalm = true;

  const send = (sent, device) => {
    const request = JSON.parse(JSON.stringify(sent));
    if (isCalm) return account.receive(request);
    return new Promise((resolve, reject) => wire.push({ request, device, resolve, reject }));
  };
  const devices = [2, 1, 1].map((tabCount) =>
    simulatedDevice({ userId, random, now: () => (time += 1), send, tabCount }),
  );
  const restart = async (device) => {
    await device.restart();
    assertNothingLost(device, account);
  };

  // A seed keeps to some of the commands, so that they meet on the same rows.
  const kinds = new Set(commandNames.map((name) => name.slice(0, 4)).filter(() => random.chance(0.12)));
  if (favour) kinds.add(favour.slice(0, 4));
  const favoured = commandNames.filter((name) => favour && name.startsWith(favour.slice(0, 4)));
  const names = commandNames.filter((name) => kinds.has(name.slice(0, 4)) || /add$|log$/.test(name));

  function act(device, tab, choices = names) {
    if (!tab.state.ready) return;
    const { ledger } = tab.state;
    // Starts the running totals, as Home does.
    balances(ledger);
    for (let tries = 0; tries < 4; tries += 1) {
      const name = random.pick(choices);
      const args = argsFor(name, { random, today: device.today(), userId, ledger, idsIn });
      if (!args) continue;
      device.run(tab, name, args);
      const undo = name === 'goal.buy' ? 'goal.undoPurchase' : name.replace(/\.delete$/, '.restore');
      if (undo !== name && commandNames.includes(undo) && random.chance(0.3)) device.run(tab, undo, args);
      return;
    }
  }

  /** More of what the tab has just done, such as the undo of a delete. */
  function followUp(device, tab) {
    const subject = tab.state.lastRun?.name.split('.')[0] ?? 'income';
    const related = commandNames.filter((name) => name.startsWith(`${subject}.`));
    act(device, tab, related);
  }

  async function moveMessage() {
    const [message] = wire.splice(random.int(0, wire.length - 1), 1);
    if (!message) return;
    const fate = random.int(1, 20);
    if (fate <= 2) message.reject(new Error('Dropped'));
    else if (fate === 3) message.resolve('<html>Sign in to the Wi-Fi</html>');
    else if (fate === 4) {
      message.reject(new Error('401'));
      await message.device.signInAgain();
    } else if (message.answer) message.resolve(message.answer);
    else wire.push({ ...message, answer: await account.receive(message.request, fate === 5 ? 2 : 1) });
    // A copy arrives later, perhaps long after the device gave up on it.
    if (!message.answer && random.chance(0.2)) wire.push({ ...message, resolve() {}, reject() {} });
  }

  function damageCache({ stored }) {
    const key = random.pick([...stored.keys()].filter((key) => key.includes('/rows/')));
    if (key) stored.set(key, stored.get(key).replace(/\n\[\[\d/, '\n[[-1'));
  }

  async function dropAll(messages) {
    for (const message of messages) message.reject(new Error('Dropped'));
    await settle();
  }

  let restoreBackup;
  /** The server is down meanwhile: no answer from before it arrives after it, and tabs have heard each other. */
  async function restore() {
    while (wire.length > 0) await dropAll(wire.splice(0));
    const before = new Map(account.results);
    await restoreBackup();
    restoreBackup = undefined;
    for (const device of devices) {
      device.passOnNews();
      const isLost = ({ id }) => before.has(id) && !account.results.has(id);
      for (const command of device.acknowledged.filter(isLost)) {
        const { ok, ranAt } = before.get(command.id);
        if (ok) device.owed.set(command, ranAt);
      }
      device.acknowledged = device.acknowledged.filter((command) => !isLost(command));
    }
  }

  const weighted = [
    [18, act],
    [8, followUp],
    [favour ? 30 : 0, (device, tab) => act(device, tab, random.chance(0.5) ? favoured : [favour])],
    [8, (device, tab) => act(device, tab, commandNames)],
    [12, (device, tab) => void tab.engine.sync().catch(() => {})],
    [30, moveMessage],
    [4, (device) => device.passOnNews()],
    [4, (device) => (device.writesUntilCrash = random.int(0, 5))],
    [1, restart],
    [1, damageCache],
    [2, (device) => (device.isFull = !device.isFull && random.chance(0.5))],
    [2, (device) => (device.clockError = random.pick(CLOCK_ERRORS))],
    [3, (device, tab) => void device.settleDates(tab, random.pick(['redate', 'redate', 'keep']))],
    [2, async () => (restoreBackup ? restore() : (restoreBackup = await account.backUp()))],
    [1, () => account.pruneCursors()],
    [2, () => (time += random.pick([1, 3, 14, 35]) * DAY)],
    [kinds.has('fami') ? 3 : 0, () => account.sendParentNote(today())],
    [kinds.has('bank') ? 5 : 0, () => account.importStatement(today())],
  ];
  const steps = weighted.flatMap(([weight, step]) => Array(weight).fill(step));

  async function syncEveryTab(tabs = devices.flatMap((device) => device.tabs())) {
    for (const { engine } of tabs) {
      await engine.sync();
      await engine.settleDates('redate');
      await engine.sync();
    }
  }

  for (const device of devices) await device.restart();
  await syncEveryTab(devices[0].tabs());
  if (kinds.has('bank')) await account.importStatement(today());
  for (const name of ['profile.setUp', 'person.add', 'income.log', 'goal.add', 'bill.add']) {
    act(devices[0], devices[0].tabs()[0], [name]);
    await settle();
  }
  await syncEveryTab();

  isCalm = false;
  const goesOn = (extraSteps) => favour && !accepted.has(favour) && extraSteps < MOST_EXTRA_STEPS;
  for (let left = random.pick([30, 40, 60, 120]); left > 0 || goesOn(-left); left -= 1) {
    const device = random.pick(devices);
    await random.pick(steps)(device, random.pick(device.tabs()));
    await settle();
    for (const crashed of devices.filter(({ hasCrashed }) => hasCrashed())) await restart(crashed);
  }

  // The faults end. What is still on the wire is lost, and everyone syncs.
  for (const device of devices) Object.assign(device, { writesUntilCrash: Infinity, isFull: false });
  while (wire.length > 0) await dropAll(wire.splice(0));
  isCalm = true;
  for (const device of devices) {
    if (random.chance(0.3) || device.tabs().length > 1) await restart(device);
  }
  await syncEveryTab();
  await syncEveryTab();

  for (const device of devices) {
    for (const { state } of device.tabs()) assertConverged(state, account, today());
    assertSentAgain(device, account, time);
  }
  // What is left in storage opens to the same rows.
  const reopened = random.pick(devices);
  await restart(reopened);
  await syncEveryTab(reopened.tabs());
  assertConverged(reopened.tabs()[0].state, account, today());
  assertMoneyAddsUp(account.ledger);
}
