import { OperatorError } from '../core/operatorError.js';

function urlSetting(name, protocols) {
  const value = process.env[name] || undefined;
  if (value && !protocols.includes(URL.parse(value)?.protocol)) {
    throw new OperatorError(`${name} must be an address that starts with ${protocols.join('// or ')}//.`);
  }
  return value;
}

/** A real plant's settings. The demo reads none of them. */
export const readEnvironment = () => ({
  databaseUrl: urlSetting('DATABASE_URL', ['postgres:', 'postgresql:']),
  publicUrl: urlSetting('PUBLIC_URL', ['https:', 'http:']),
  smtpUrl: urlSetting('SMTP_URL', ['smtp:', 'smtps:']),
  mailFrom: process.env.MAIL_FROM || undefined,
});
