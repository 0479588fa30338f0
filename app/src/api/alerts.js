import { get, post } from './client';

export default {
  list: (params) => get('/alerts', params),
  acknowledge: (id, note) => post(`/alerts/${id}/ack`, { note }),
  resolve: (id) => post(`/alerts/${id}/resolve`),
  resolveEnded: (ids) => post('/alerts/resolve', { ids }),
};
