import { get, post } from './client';

export default {
  list: (params) => get('/notices', params),
  markRead: (ids) => post('/notices/read', { ids }),
};
