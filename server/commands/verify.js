import { readFile } from 'node:fs/promises';
import { OperatorError } from '../core/operatorError.js';
import { verifyEvidence } from '../evidence/file.js';
import { databasePathIn } from './dataFolder.js';
import { readEnvironment } from './environment.js';
import { checkDatabase, inspect } from './inspect.js';

async function checkFile(file) {
  const bytes = await readFile(file).catch((error) => {
    throw new OperatorError(`${file} could not be read (${error.code}).`);
  });
  const { permit, signatures, events } = await verifyEvidence(new TextDecoder().decode(bytes)).catch(
    (error) => {
      throw new OperatorError(`Not intact. ${error.message}`);
    },
  );
  return `Intact: ${permit.number} (${permit.state}), ${signatures.length} signatures and ${events.length} events.\nIts last event: ${events.at(-1).hash}`;
}

export async function verify(file, { data, head }, command) {
  if (file && head) throw new OperatorError('--head applies to a whole plant, not to an evidence file.');
  // A folder that was named outright is meant, whatever the environment says.
  const url = command.getOptionValueSource('data') === 'default' ? readEnvironment().databaseUrl : undefined;
  const checkPlant = (db) => checkDatabase(db, { earlierHead: head?.trim().toLowerCase() });
  console.log(await (file ? checkFile(file) : inspect({ url, file: databasePathIn(data) }, checkPlant)));
}
