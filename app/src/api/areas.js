import { get, post, postAndWait } from './client';
import everyPage from './everyPage';
import resource, { actOn } from './resource';

export default {
  ...resource('/areas'),
  plan: (id) => get(`/areas/${id}/plan`),
  stop: (id, reason) => post(`/areas/${id}/stop`, { reason }),
  allClear: (area, reason) => actOn('/areas', area, 'all-clear', { reason }),
  stopped: async () => (await everyPage((page) => get('/areas', page))).filter(({ stop }) => stop),
  stopAll: (reason) => postAndWait('/plant/stop', { reason }),
  clearAll: (stopped, reason) =>
    postAndWait('/plant/all-clear', { reason, stops: stopped.map(({ id, etag }) => ({ id, etag })) }),
};
