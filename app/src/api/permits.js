import { get, getBytes, post } from './client';
import resource from './resource';

const withReason = (action) => (id, reason) => post(`/permits/${id}/${action}`, { reason });

export default {
  ...resource('/permits'),
  counts: () => get('/permits/counts'),
  preview: (draft) => post('/permits/preview', draft),
  submit: (id) => post(`/permits/${id}/submit`),
  take: (id) => post(`/permits/${id}/take`),
  decline: withReason('decline'),
  stopWork: (id, stop) => post(`/permits/${id}/stop-work`, stop),
  resume: (id) => post(`/permits/${id}/resume`),
  cancel: withReason('cancel'),
  reject: (id, reason, version) => post(`/permits/${id}/reject`, { reason, version }),
  newVersion: withReason('new-version'),
  overrideConflict: (id, override) => post(`/permits/${id}/conflict-overrides`, override),
  printed: (id) => getBytes(`/permits/${id}/pdf`),
  evidence: (id) => getBytes(`/permits/${id}/evidence`),
  register: (format, filters) => getBytes(`/register.${format}`, filters),
  sign: (id, signature) => post(`/permits/${id}/signatures`, signature),
};
