import { get, patch, post } from './client';

export default {
  get: () => get('/me'),
  update: (me, changes) => patch('/me', changes, me),
  setPassword: (passwords) => post('/me/password', passwords),
  sessions: (params) => get('/me/sessions', params),
  revokeSession: (id) => post(`/me/sessions/${id}/revoke`),
};
