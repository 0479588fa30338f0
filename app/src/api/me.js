import { get, patch, post } from './client';

export default {
  get: () => get('/me'),
  update: (changes) => patch('/me', changes),
  setPassword: (passwords) => post('/me/password', passwords),
  sessions: (params) => get('/me/sessions', params),
  revokeSession: (id) => post(`/me/sessions/${id}/revoke`),
};
