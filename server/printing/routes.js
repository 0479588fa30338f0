import { inSideThread } from '../core/sideThread.js';
import { sendDownload } from '../http/download.js';
import { pageLink } from '../http/links.js';
import { presentPermit } from '../permits/present.js';

const permitSheet = inSideThread(new URL('permitSheet.js', import.meta.url), 'permitSheet');

export default function printingRoutes(route, core) {
  route.get(
    '/permits/:id/pdf',
    { summary: 'The permit on A4, to post at the job' },
    async (request, reply) => {
      const { permit, plant, now } = await core.read(request.user, async (scope) => ({
        ...scope,
        permit: await presentPermit(scope, request.params.id),
      }));
      const bytes = await permitSheet({
        permit,
        plant,
        now,
        link: pageLink(core, request, `permits/${permit.id}`).href,
      });
      return sendDownload(reply, { name: `${permit.number}.pdf`, mediaType: 'application/pdf', bytes });
    },
  );
}
