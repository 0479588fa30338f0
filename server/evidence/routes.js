import { REGISTRAR_ROLES } from '#rules';
import { sendDownload } from '../http/download.js';
import { exportEvidence } from './file.js';

export default function evidenceRoutes(route, core) {
  route.get(
    '/permits/:id/evidence',
    {
      summary: 'The evidence file of a permit, which `work-permit verify` checks without a server',
      roles: REGISTRAR_ROLES,
    },
    async ({ user, params }, reply) => {
      const evidence = await exportEvidence(core, user, params.id);
      return sendDownload(reply, {
        name: `${evidence.permit.number}-evidence.json`,
        mediaType: 'application/json',
        bytes: JSON.stringify(evidence),
      });
    },
  );
}
