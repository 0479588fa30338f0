import { get } from './client';

export default {
  get: (since) => get('/board', { since }),
};
