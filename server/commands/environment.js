import { z } from 'zod';
import { OperatorError } from '../core/operatorError.js';

export const POSTGRES = ['postgres:', 'postgresql:'];

const LOOPBACK = '127.0.0.1, ::1';
const isNotEveryone = (range) => !range.endsWith('/0');
const addresses = z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]).refine(isNotEveryone));

/** The message never quotes the address, which may hold a password. */
export function checkedUrl(name, value, protocols) {
  if (value && !protocols.includes(URL.parse(value)?.protocol)) {
    throw new OperatorError(`${name} must be an address that starts with ${protocols.join('// or ')}//.`);
  }
  return value || undefined;
}

const urlSetting = (name, protocols) => checkedUrl(name, process.env[name], protocols);

function publicUrl() {
  const value = urlSetting('PUBLIC_URL', ['https:', 'http:']);
  if (value && new URL(value).pathname !== '/')
    throw new OperatorError('PUBLIC_URL cannot have a path. Give the server a host name of its own.');
  return value;
}

function trustedProxies() {
  const { data } = addresses.safeParse((process.env.TRUST_PROXY || LOOPBACK).trim().split(/\s*,\s*/));
  if (data) return data;
  throw new OperatorError("TRUST_PROXY must list the proxies' addresses, such as 10.0.0.5, 10.1.0.0/24.");
}

/** A real plant's settings. The demo reads none of them. */
export const readEnvironment = () => ({
  databaseUrl: urlSetting('DATABASE_URL', POSTGRES),
  publicUrl: publicUrl(),
  smtpUrl: urlSetting('SMTP_URL', ['smtp:', 'smtps:']),
  mailFrom: process.env.MAIL_FROM || undefined,
  trustProxy: trustedProxies(),
});
