import type { Id } from '@/core/basics/ids';
import type { Services } from '../services';

export interface Push {
  /** Names the message in the log. */
  kind: string;
  title: string;
  body: string;
}

export interface ServerNotifier {
  send(userId: Id, push: Push): Promise<void>;
}

/** No push service is connected: a send is logged, without its text, and devices learn of it by syncing. */
export function notifierFor({ config, now }: Pick<Services, 'config' | 'now'>): ServerNotifier {
  return {
    async send(userId, { kind }) {
      if (config.logLevel === 'silent' || config.logLevel === 'error') return;
      console.log(JSON.stringify({ level: 30, time: now().getTime(), userId, kind, msg: 'push logged' }));
    },
  };
}
