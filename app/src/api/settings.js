import { get, patch } from './client';

export default {
  get: () => get('/settings'),
  update: (settings, changes) => patch('/settings', changes, settings),
};
