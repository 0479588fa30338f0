import { post } from './client';
import resource from './resource';

/** Qualifications and company papers are recorded and reviewed alike. */
export default function reviewable(path) {
  return {
    ...resource(path),
    verify: (id) => post(`${path}/${id}/verify`),
    verifyAll: (documents) => post(`${path}/verify`, { documents }),
    sendBack: (id, reason) => post(`${path}/${id}/send-back`, { reason }),
  };
}
