import { resolve } from 'node:path';
import closeWithGrace from 'close-with-grace';
import { adminCommands } from './adminCommands';
import { loadConfig } from './config';
import { backUp, restore } from './db/backup';
import { serve } from './main';
import { openServices } from './openServices';
import { OperatorError } from './operatorError';

interface Command {
  name: string;
  usage: string;
  run(args: string[]): Promise<void>;
}

async function serveUntilStopped(args: string[]): Promise<void> {
  if (args.length > 0)
    throw new OperatorError('serve takes no arguments. Set PORT, HOST and the rest in the environment.');
  const server = await serve();
  const shutdown = closeWithGrace({ skip: ['SIGINT'] }, async ({ err }) => {
    if (err) server.app.log.fatal({ err }, 'stopping after an unexpected error');
    await server.close();
  });
  // Under npm one Ctrl-C arrives twice, and a second signal would cut the shutdown short.
  process.once('SIGINT', () => shutdown.close()).on('SIGINT', () => {});
}

function embeddedTarget([file, ...extra]: string[], postgresTool: string): { dataDir: string; file: string } {
  const { databaseUrl, dataDir } = loadConfig(process.env);
  if (databaseUrl) throw new OperatorError(`DATABASE_URL is set. For PostgreSQL, use ${postgresTool}.`);
  if (!file || extra.length > 0) throw new OperatorError('Name one file, such as budget.tar.gz.');
  return { dataDir, file: resolve(file) };
}

const commands: Command[] = [
  { name: 'serve', usage: 'serve          Run the server (the default)', run: serveUntilStopped },
  {
    name: 'backup',
    usage: 'backup FILE    Copy the embedded database to FILE',
    async run(args) {
      const { dataDir, file } = embeddedTarget(args, 'pg_dump');
      await backUp(dataDir, file);
      console.log(`Backed up ${dataDir} to ${file}`);
    },
  },
  {
    name: 'restore',
    usage: 'restore FILE   Replace the embedded database with the backup in FILE',
    async run(args) {
      const { dataDir, file } = embeddedTarget(args, 'pg_restore');
      const replaced = await restore(dataDir, file);
      console.log(`Restored ${file} into ${dataDir}`);
      if (replaced) console.log(`The database that it replaced is kept in ${replaced}`);
    },
  },
  ...adminCommands.map((command) => ({
    ...command,
    async run(args: string[]) {
      const { services, close } = await openServices(loadConfig(process.env));
      await command.run(services, args).finally(close);
    },
  })),
];

async function main([name = 'serve', ...args]: string[]): Promise<void> {
  const help = ['Commands:', ...commands.map(({ usage }) => `  ${usage}`)].join('\n');
  if (name === 'help' || [name, ...args].some((word) => word === '--help' || word === '-h'))
    return console.log(help);
  const command = commands.find((candidate) => candidate.name === name);
  if (!command) throw new OperatorError(`There is no command "${name}".\n${help}`);
  await command.run(args);
}

main(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exit(1);
});
