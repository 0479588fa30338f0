import { get, patch, post } from './client';

export default function resource(path) {
  return {
    list: (params) => get(path, params),
    get: (id) => get(`${path}/${id}`),
    create: (record) => post(path, record),
    update: (id, changes) => patch(`${path}/${id}`, changes),
  };
}
