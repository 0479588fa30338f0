import { post } from './client';
import resource, { actOn } from './resource';

/** Qualifications and company papers are recorded and reviewed alike. */
export default function reviewable(path) {
  return {
    ...resource(path),
    verify: (document) => actOn(path, document, 'verify'),
    verifyAll: (documents) => post(`${path}/verify`, { documents }),
    sendBack: (document, reason) => actOn(path, document, 'send-back', { reason }),
  };
}
