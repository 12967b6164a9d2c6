import { finished } from 'node:stream';
import { constants } from 'node:zlib';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { COMMANDS_PER_SYNC } from '@/core/basics/sync/limits';
import { syncRequestSchema, TOO_MANY_COMMANDS } from '@/core/basics/sync/protocol';
import { requireUser } from '../auth/sessions';
import { HttpError } from '../http/errors';
import type { Routes } from '../http/routes';
import { type Caller, countCommands, createCallers } from './callers';
import { createPacer, type Pace } from './pace';
import { schedulePruning } from './prune';
import { answerSync } from './sync';

// Ids are random, so the usual levels take several times as long for an answer that is barely smaller.
const QUICK_COMPRESSION = {
  brotliOptions: {
    chunkSize: 2 ** 16,
    params: { [constants.BROTLI_PARAM_QUALITY]: 1, [constants.BROTLI_PARAM_LGWIN]: 18 },
  },
  zlibOptions: { level: 1 },
};

/** Reading this much of a request is about as much work as handling a row. */
const BYTES_PER_ROW = 100;

interface Visit {
  caller: Caller;
  pace: Pace;
  hasLeft: boolean;
  isIdle: boolean;
}

/** The schema would check every entry of a long list before it counted them. */
async function refuseLongList({ body }: FastifyRequest): Promise<void> {
  const commands = (body as { commands?: unknown } | null | undefined)?.commands;
  if (Array.isArray(commands) && commands.length > COMMANDS_PER_SYNC)
    throw new HttpError(400, TOO_MANY_COMMANDS, 'commands');
}

export const syncRoutes: Routes = async (app, { services }) => {
  const callers = createCallers();
  const pacer = createPacer();
  const visits = new WeakMap<FastifyRequest, Visit>();
  schedulePruning(services);

  /** Before the body is read, so that a refusal costs nothing. */
  async function admit(request: FastifyRequest, reply: FastifyReply): Promise<void> {
    const { bodyLimit } = request.routeOptions;
    const [declared, readBefore] = [request.headers['content-length'], request.socket.bytesRead];
    const bytes = Math.min(bodyLimit, Number(declared ?? bodyLimit));
    const { caller, leave } = callers.admit(request.userId, bytes);
    const visit = { caller, pace: pacer.paceOf(request.userId, caller), hasLeft: false, isIdle: false };
    visits.set(request, visit);
    finished(reply.raw, () => {
      visit.hasLeft = true;
      leave();
    });
    if (declared) visit.pace.charge(bytes / BYTES_PER_ROW);
    else
      request.raw.once('end', () =>
        visit.pace.charge((request.socket.bytesRead - readBefore || 0) / BYTES_PER_ROW),
      );
    await visit.pace.rest();
  }

  // The route logs for itself, to leave out the polls that find nothing: they are nearly all of its requests.
  async function logUnlessIdle(request: FastifyRequest, reply: FastifyReply): Promise<void> {
    if (visits.get(request)?.isIdle) return;
    const line = { reqId: request.id, req: request, res: reply, responseTime: reply.elapsedTime };
    app.log.info(line, 'request completed');
  }

  app.post(
    '/sync',
    {
      onRequest: [requireUser, admit],
      preValidation: refuseLongList,
      onResponse: logUnlessIdle,
      logLevel: ['trace', 'debug', 'info'].includes(app.log.level) ? 'warn' : undefined,
      compress: QUICK_COMPRESSION,
      schema: { summary: 'Send unsent commands and pull changes', body: syncRequestSchema },
    },
    async (request) => {
      const { userId, syncVersion: version, body, log } = request;
      const visit = visits.get(request)!;
      const now = services.now();
      countCommands(visit.caller, body.commands.length, now);
      const onFault = (err: unknown): void => log.error({ err }, 'command failed');
      const pace: Pace = {
        charge: visit.pace.charge,
        async rest() {
          if (!visit.hasLeft) await visit.pace.rest();
          // What was saved so far stays, and the device's next try goes on from there.
          if (visit.hasLeft) throw new HttpError(408, 'The device stopped waiting.');
        },
      };
      const answer = () => answerSync(services.db, { userId, version, now, onFault, pace }, body);
      visit.isIdle = body.commands.length === 0 && body.cursor === version;
      return visit.isIdle ? answer() : visit.caller.inTurn(answer);
    },
  );
};
