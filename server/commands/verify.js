import { readFile } from 'node:fs/promises';
import { OperatorError } from '../core/operatorError.js';
import { verifyEvidence } from '../evidence/file.js';
import { chosenDatabase } from './dataFolder.js';
import { checkDatabase, inspect } from './inspect.js';

async function checkFile(file) {
  const bytes = await readFile(file).catch((error) => {
    throw new OperatorError(`${file} could not be read (${error.code}).`);
  });
  const { permit, signatures, events, exportEvent } = await verifyEvidence(
    new TextDecoder().decode(bytes),
  ).catch((error) => {
    throw new OperatorError(`Not intact. ${error.message}`);
  });
  return [
    `Intact: ${permit.number} (${permit.state}), ${signatures.length} signatures and ${events.length} events.`,
    ...(exportEvent ? [] : ['It is in format 1, which does not cover the names under "plant" and "people".']),
    `Its last event: ${(exportEvent ?? events.at(-1)).hash}`,
  ].join('\n');
}

export async function verify(file, { head }, command) {
  if (file && head) throw new OperatorError('--head applies to a whole plant, not to an evidence file.');
  const checkPlant = (db) => checkDatabase(db, { earlierHead: head?.trim().toLowerCase() });
  console.log(await (file ? checkFile(file) : inspect(chosenDatabase(command), checkPlant)));
}
