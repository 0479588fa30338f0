import { get, post } from './client';
import resource from './resource';

const withReason = (action) => (id, reason) => post(`/permits/${id}/${action}`, { reason });

export default {
  ...resource('/permits'),
  counts: () => get('/permits/counts'),
  preview: (draft) => post('/permits/preview', draft),
  submit: (id) => post(`/permits/${id}/submit`),
  suspend: withReason('suspend'),
  resume: withReason('resume'),
  cancel: withReason('cancel'),
  reject: withReason('reject'),
  newVersion: withReason('new-version'),
  recordGasTest: (id, reading) => post(`/permits/${id}/gas-tests`, reading),
  sign: (id, signature) => post(`/permits/${id}/signatures`, signature),
};
