#!/usr/bin/env node
import { resolve } from 'node:path';
import { InvalidArgumentError, Option, program } from 'commander';
import { explain } from './commands/explain.js';
import { VERSION } from './version.js';

/** A command loads only its own code, so that a check or a backup doesn't wait for the whole server's. */
const actionOf =
  (file, name = file) =>
  async (...args) =>
    (await import(`./commands/${file}.js`))[name](...args);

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

const dataOption = () =>
  new Option('--data <dir>', "the folder of the plant's database").default('plant-data');

const cutOffOption = () =>
  new Option('--cut-off <email...>', 'people whose phones were cut off after the backup, to keep them out');

program.name('work-permit').description('Electronic permit-to-work for industrial plants').version(VERSION);

serverCommand('serve', 8080)
  .summary('run a real plant')
  .description('Runs a real plant. Reads DATABASE_URL, SMTP_URL, MAIL_FROM, PUBLIC_URL and TRUST_PROXY.')
  .addOption(dataOption())
  .action(actionOf('serve'));

serverCommand('demo', 8090)
  .summary('run a fictional plant to try things on')
  .description(
    'Runs a fictional plant, in memory unless told otherwise. Anyone who can reach it can sign in.',
  )
  .option('--empty', 'start with only an administrator, admin@example.com')
  .option('--data <dir>', 'keep the demo in this folder')
  .option('--database <url>', 'keep the demo in this PostgreSQL database')
  .action(actionOf('demo'));

program
  .command('verify')
  .summary('check every signature and the audit chain')
  .description(
    'Checks a whole plant, running or not, or one evidence file. Exits 1 and names the first bad record.',
  )
  .argument('[file]', "a permit's evidence file")
  .addOption(dataOption())
  .option(
    '--head <hash>',
    'a head that an earlier check printed, to prove that nothing before it was rewritten',
  )
  .action(actionOf('verify'));

program
  .command('backup')
  .description('copy the embedded database while work goes on, and check the copy')
  .argument('<file>', 'the new backup file')
  .addOption(dataOption())
  .action(actionOf('backup'));

program
  .command('restore')
  .description('make a plant from a backup, in a folder that holds none')
  .argument('<file>', 'the backup file')
  .requiredOption('--data <dir>', 'the folder for the restored plant')
  .option('--unverified', 'restore it even if it fails the check')
  .addOption(cutOffOption())
  .action(actionOf('restore'));

program
  .command('after-restore')
  .description(
    'end sessions and skip permit numbers in a plant that pg_restore or a disk snapshot brought back',
  )
  .addOption(dataOption())
  .addOption(cutOffOption())
  .action(actionOf('restore', 'afterRestore'));

program
  .command('recover')
  .description('print a one-time code with which a locked-out administrator signs in')
  .argument('<email>', "the administrator's e-mail address")
  .addOption(dataOption())
  .action(actionOf('recover'));

await program.parseAsync().catch((error) => {
  const sentence = explain(error);
  if (!sentence) throw error;
  program.error(sentence);
});
