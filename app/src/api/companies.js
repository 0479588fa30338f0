import { get, patch } from './client';
import resource from './resource';

export default {
  ...resource('/companies'),
  suspend: (id, statusReason) => patch(`/companies/${id}`, { status: 'suspended', statusReason }),
  overview: (id) => get(`/companies/${id}/overview`),
};
