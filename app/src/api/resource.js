import { get, patch, post } from './client';

/** An action on a record as it was on screen. */
export const actOn = (path, record, action, body) => post(`${path}/${record.id}/${action}`, body, record);

export default function resource(path) {
  return {
    list: (params) => get(path, params),
    get: (id) => get(`${path}/${id}`),
    create: (record) => post(path, record),
    update: (record, changes) => patch(`${path}/${record.id}`, changes, record),
  };
}
