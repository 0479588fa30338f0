import { createHash } from 'node:crypto';
import { canonicalJson } from '#rules';

export const sha256 = (data) => createHash('sha256').update(data).digest('hex');

export const hashOf = (value) => sha256(canonicalJson(value));
