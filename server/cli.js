#!/usr/bin/env node
import { resolve } from 'node:path';
import { InvalidArgumentError, Option, program } from 'commander';
import { demo } from './commands/demo.js';
import { serve } from './commands/serve.js';
import { StartUpError } from './core/open.js';
import { VERSION } from './version.js';

function portNumber(text) {
  if (!/^\d+$/.test(text) || Number(text) > 65535)
    throw new InvalidArgumentError('A port is a number from 0 to 65535.');
  return Number(text);
}

const serverCommand = (name, defaultPort) =>
  program
    .command(name)
    .option('--port <number>', 'the port to listen on; 0 takes a free one', portNumber, defaultPort)
    .option('--host <address>', 'the address to listen on', 'localhost')
    .addOption(
      new Option('--web <dir>', 'another build of the browser app')
        .argParser((dir) => resolve(dir))
        .hideHelp(),
    );

program.name('work-permit').description('Electronic permit-to-work for industrial plants').version(VERSION);

serverCommand('serve', 8080)
  .summary('run a real plant')
  .description('Runs a real plant. Reads DATABASE_URL, SMTP_URL, MAIL_FROM and PUBLIC_URL.')
  .option('--data <dir>', "the folder for the plant's database", 'plant-data')
  .action(serve);

serverCommand('demo', 8090)
  .summary('run a fictional plant to try things on')
  .description(
    'Runs a fictional plant, in memory unless told otherwise. Anyone who can reach it can sign in.',
  )
  .option('--empty', 'start with only an administrator, admin@example.com')
  .option('--data <dir>', 'keep the demo in this folder')
  .option('--database <url>', 'keep the demo in this PostgreSQL database')
  .action(demo);

await program.parseAsync().catch((error) => {
  if (!(error instanceof StartUpError)) throw error;
  program.error(error.message);
});
