import { get, post, postAndWait } from './client';
import resource, { actOn } from './resource';

export default {
  ...resource('/users'),
  invite: (id) => postAndWait(`/users/${id}/invitation`),
  cutOff: (id) => post(`/users/${id}/cut-off`),
  soleAuthority: (id) => get(`/users/${id}/sole-authority`),
  bar: (id, reason) => post(`/users/${id}/bar`, { reason }),
  unbar: (person) => actOn('/users', person, 'unbar'),
};
