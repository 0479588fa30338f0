import { openCore, StartUpError } from '../core/open.js';
import { offerSetUp } from '../plant/setUp.js';
import { databaseFileIn } from './dataFolder.js';
import { listen } from './listen.js';

function urlSetting(name, protocols) {
  const value = process.env[name] || undefined;
  if (value && !protocols.includes(URL.parse(value)?.protocol)) {
    throw new StartUpError(`${name} must be an address that starts with ${protocols.join('// or ')}//.`);
  }
  return value;
}

export async function serve({ data, ...address }) {
  const url = urlSetting('DATABASE_URL', ['postgres:', 'postgresql:']);
  const core = await openCore({
    publicUrl: urlSetting('PUBLIC_URL', ['https:', 'http:']),
    smtpUrl: urlSetting('SMTP_URL', ['smtp:', 'smtps:']),
    mailFrom: process.env.MAIL_FROM || undefined,
    database: url ? { url } : { file: databaseFileIn(data) },
  });

  // The port comes first, so that a second start by mistake doesn't replace the first one's set-up link.
  const local = `http://localhost:${await listen(core, address)}`;
  const token = await offerSetUp(core);
  const setUp =
    token &&
    `\nSet up your plant with this one-time link:\n${new URL(`/app/setup?token=${token}`, core.publicUrl ?? local)}`;
  console.log(`Work Permit is running at ${local}${setUp ?? ''}`);
}
