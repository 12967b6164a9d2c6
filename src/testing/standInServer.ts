import { AxiosError } from 'axios';
import { nameId } from '@/core/basics/ids';
import { createRowStore } from '@/core/basics/ledger/rowStore';
import { applyRules } from '@/core/whole/commands/applyRules';
import { runCommand } from '@/core/whole/commands/runCommand';
import { dayOf } from '@/core/basics/time/day';

const STAND_IN_TOKEN = 'stand-in-token';

/** Answer this from a route to refuse the call. */
export class Failure {
  constructor(
    readonly status,
    readonly data,
  ) {}
}

/** A stand-in for tests: it holds users in memory, takes any six digits, and gives one fixed token. */
export function standInServer() {
  const accounts = new Map();
  let account;

  function record(changes) {
    changes.forEach(account.store.put);
    account.log.push(...changes);
  }

  const server = {
    online: true,
    /** Every request so far, as "POST /sync". */
    calls: [],
    signIn(email) {
      const user = { id: nameId(email), email, isSample: false };
      if (!accounts.has(email))
        accounts.set(email, { user, store: createRowStore(), log: [], outcomes: new Map() });
      account = accounts.get(email);
      return { token: STAND_IN_TOKEN, user };
    },
    ledger: () => account.store.ledger,
    run(command) {
      if (!account.outcomes.has(command.id)) {
        const result = runCommand(command, account.user.id, account.store.ledger);
        if (result.ok) record(result.changes);
        account.outcomes.set(command.id, { id: command.id, refusal: result.ok ? null : result.refusal });
      }
      return account.outcomes.get(command.id);
    },
    /** A change that only the server can make. The app sees it at its next sync. */
    change(write) {
      const occasion = { userId: account.user.id, at: new Date().toISOString(), today: dayOf(new Date()) };
      record(applyRules(account.store.ledger, occasion, write).changes);
    },
    /** Add or replace a route to try other answers. */
    routes: {
      'GET /api/meta': () => ({ mode: 'production' }),
      'GET /api/account': () => ({ user: account.user, providers: [], isConfirmed: true, devices: [] }),
      'POST /auth/code': () => ({}),
      'POST /auth/sign-out': () => ({}),
      'POST /auth/verify': ({ email, code }) =>
        /^\d{6}$/.test(code)
          ? server.signIn(email)
          : new Failure(400, { message: 'Wrong code.', field: 'code' }),
      'POST /sync': ({ cursor, commands }) => ({
        outcomes: commands.map(server.run),
        since: cursor,
        changes: account.log.slice(cursor),
        cursor: account.log.length,
        more: false,
        newest: account.log.length,
        now: new Date().toISOString(),
      }),
    },
    /** For axios. */
    async adapter(config) {
      const call = `${config.method.toUpperCase()} ${config.url}`;
      server.calls.push(call);
      if (!server.online) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      const route =
        server.routes[call] ?? (() => new Failure(404, { message: `The stand-in has no ${call}.` }));
      const answer = await route(config.data && JSON.parse(config.data));
      if (answer instanceof Failure) throw new AxiosError('Refused', undefined, config, null, answer);
      return { status: 200, data: JSON.parse(JSON.stringify(answer ?? {})), headers: {}, config };
    },
  };
  return server;
}
