import { get, post } from './client';

export default {
  list: (params) => get('/conflict-rules', params),
  set: (typeIds, level) => post('/conflict-rules', { typeIds, level }),
  remove: (id) => post(`/conflict-rules/${encodeURIComponent(id)}/remove`),
};
