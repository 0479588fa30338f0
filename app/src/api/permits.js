import { get, getBytes, post, preview } from './client';
import resource, { actOn } from './resource';

const act = (action) => (permit, reason) => actOn('/permits', permit, action, { reason });

export default {
  ...resource('/permits'),
  counts: () => get('/permits/counts'),
  preview: (draft) => preview('/permits/preview', draft),
  submit: act('submit'),
  take: act('take'),
  decline: act('decline'),
  stopWork: (id, stop) => post(`/permits/${id}/stop-work`, stop),
  resume: act('resume'),
  cancel: act('cancel'),
  reject: act('reject'),
  newVersion: act('new-version'),
  overrideConflict: (id, override) => post(`/permits/${id}/conflict-overrides`, override),
  printed: (id) => getBytes(`/permits/${id}/pdf`),
  evidence: (id) => getBytes(`/permits/${id}/evidence`),
  register: (format, filters) => getBytes(`/register.${format}`, filters),
  sign: (id, signature) => post(`/permits/${id}/signatures`, signature),
};
