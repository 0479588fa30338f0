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
  suspend: ({ id }, reason) => post(`/permits/${id}/suspend`, { reason }),
  resume: act('resume'),
  cancel: act('cancel'),
  reject: act('reject'),
  newVersion: act('new-version'),
  overrideConflict: (id, permitId, reason) => post(`/permits/${id}/conflict-overrides`, { permitId, reason }),
  recordGasTest: (id, reading) => post(`/permits/${id}/gas-tests`, reading),
  printed: (id) => getBytes(`/permits/${id}/pdf`),
  evidence: (id) => getBytes(`/permits/${id}/evidence`),
  register: (format, filters) => getBytes(`/register.${format}`, filters),
  sign: (id, signature) => post(`/permits/${id}/signatures`, signature),
};
