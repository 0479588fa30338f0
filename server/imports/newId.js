import { randomUUID } from 'node:crypto';

/** A version 7 UUID. Ids that rise with time lie together in an index; random ones cost an import a page each. */
export function newId() {
  const time = Date.now().toString(16).padStart(12, '0');
  return `${time.slice(0, 8)}-${time.slice(8)}-7${randomUUID().slice(15)}`;
}
