import { hash } from 'node:crypto';
import { canonicalJson } from '#rules';

export const sha256 = (data) => hash('sha256', data);

export const hashOf = (value) => sha256(canonicalJson(value));
