import { post } from './client';
import resource from './resource';

export default {
  ...resource('/users'),
  invite: (id) => post(`/users/${id}/invitation`),
  cutOff: (id) => post(`/users/${id}/cut-off`),
  bar: (id, reason) => post(`/users/${id}/bar`, { reason }),
  unbar: (id) => post(`/users/${id}/unbar`),
};
