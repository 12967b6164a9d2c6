import { constants } from 'node:zlib';
import { syncRequestSchema } from '@/core/basics/sync/protocol';
import { requireUser } from '../auth/sessions';
import type { Routes } from '../http/routes';
import { outline } from './outline';
import { answerSync } from './sync';

// Ids are random, so the usual levels take several times as long for an answer that is barely smaller.
const QUICK_COMPRESSION = {
  brotliOptions: {
    chunkSize: 2 ** 16,
    params: { [constants.BROTLI_PARAM_QUALITY]: 1, [constants.BROTLI_PARAM_LGWIN]: 18 },
  },
  zlibOptions: { level: 1 },
};

const JSON_TEXT = 'application/json; charset=utf-8';

export const syncRoutes: Routes = async (app, { services }) => {
  app.post(
    '/sync',
    {
      onRequest: requireUser,
      compress: QUICK_COMPRESSION,
      schema: { summary: 'Send unsent commands and pull changes', body: syncRequestSchema },
    },
    async ({ userId, syncVersion: version, body, log }, reply) => {
      const onFault = (err: unknown): void => log.error({ err }, 'command failed');
      const json = await answerSync(services.db, { userId, version, onFault }, body);
      return reply.type(JSON_TEXT).send(json);
    },
  );

  app.get(
    '/sync/outline',
    {
      onRequest: requireUser,
      compress: QUICK_COMPRESSION,
      schema: { summary: 'The live rows, with all but the newest transactions summed by bucket and day' },
    },
    async ({ userId }, reply) => reply.type(JSON_TEXT).send(await outline(services.db, userId)),
  );
};
