import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';

import { startServer, type TestServer } from './server';

interface Fixtures {
  /** Set by `test.use`: gives each test its own server, whose clock and the browsers' start at this time. */
  startTime: string | undefined;
  /** Set by `test.use`: gives each test its own server, with these settings. */
  serverEnv: Record<string, string> | undefined;
  /** Set by `test.use`: every device has its text at 200%. */
  largeText: boolean;
  server: TestServer;
  /** Opens a page in a browser context of its own, like a second phone. */
  newDevice(options?: BrowserContextOptions): Promise<Page>;
  /** Moves the clocks of the server and of every device. Needs `startTime`. */
  travelTo(time: Date | string): Promise<void>;
  devices: { add(context: BrowserContext): Promise<void>; setTime(time: Date | string): Promise<void> };
}

const enlargeText = () =>
  document.addEventListener('readystatechange', () => (document.documentElement.style.fontSize = '200%'));

export const test = base.extend<Fixtures, { sharedServer(): Promise<TestServer> }>({
  startTime: [undefined, { option: true }],
  serverEnv: [undefined, { option: true }],
  largeText: [false, { option: true }],

  sharedServer: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      let started: Promise<TestServer> | undefined;
      await use(() => (started ??= startServer()));
      await (await started)?.stop();
    },
    { scope: 'worker' },
  ],

  async server({ sharedServer, startTime, serverEnv }, use, testInfo) {
    const isOwn = Boolean(startTime || serverEnv);
    const server = await (isOwn ? startServer({ startTime, env: serverEnv }) : sharedServer());
    await use(server);
    if (testInfo.status !== testInfo.expectedStatus)
      await testInfo.attach('server', { body: server.output() });
    if (isOwn) await server.stop();
  },

  baseURL: ({ server }, use) => use(server.url),

  async devices({ startTime, largeText }, use) {
    const contexts: BrowserContext[] = [];
    const errors: string[] = [];
    let offset = startTime ? new Date(startTime).getTime() - Date.now() : undefined;
    const setClock = async (context: BrowserContext) => {
      if (offset !== undefined) await context.clock.setSystemTime(Date.now() + offset);
    };
    await use({
      async add(context) {
        contexts.push(context);
        context.on('weberror', (event) => errors.push(event.error().stack || event.error().message));
        await setClock(context);
        if (largeText) await context.addInitScript(enlargeText);
      },
      async setTime(time) {
        offset = new Date(time).getTime() - Date.now();
        await Promise.all(contexts.filter((context) => !context.isClosed()).map(setClock));
      },
    });
    expect(errors, 'uncaught errors in the page').toEqual([]);
  },

  async context({ context, devices }, use) {
    await devices.add(context);
    await use(context);
  },

  async newDevice({ browser, devices }, use) {
    const opened: BrowserContext[] = [];
    await use(async (options) => {
      const context = await browser.newContext(options);
      opened.push(context);
      await devices.add(context);
      return context.newPage();
    });
    await Promise.all(opened.map((context) => context.close()));
  },

  travelTo: ({ server, devices }, use) =>
    use(async (time) => {
      await server.setTime(time);
      await devices.setTime(time);
    }),
});

export { expect };
