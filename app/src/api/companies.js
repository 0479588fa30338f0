import { get } from './client';
import resource from './resource';

export default {
  ...resource('/companies'),
  overview: (id) => get(`/companies/${id}/overview`),
};
