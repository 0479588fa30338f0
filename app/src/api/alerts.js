import { get, post } from './client';
import { actOn } from './resource';

export default {
  list: (params) => get('/alerts', params),
  acknowledge: (alert, note) => actOn('/alerts', alert, 'ack', { note }),
  resolve: (alert) => actOn('/alerts', alert, 'resolve'),
  resolveEnded: (ids) => post('/alerts/resolve', { ids }),
};
