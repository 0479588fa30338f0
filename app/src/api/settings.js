import { get, patch } from './client';

export default {
  get: () => get('/settings'),
  update: (changes) => patch('/settings', changes),
};
