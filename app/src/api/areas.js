import { get, post, postAndWait } from './client';
import resource, { actOn } from './resource';

export default {
  ...resource('/areas'),
  plan: (id) => get(`/areas/${id}/plan`),
  stop: (id, reason) => post(`/areas/${id}/stop`, { reason }),
  allClear: (area, reason) => actOn('/areas', area, 'all-clear', { reason }),
  stopAll: (reason) => postAndWait('/plant/stop', { reason }),
  clearAll: (reason) => postAndWait('/plant/all-clear', { reason }),
};
