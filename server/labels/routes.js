import { pathOf, Refusal } from '#rules';
import { found } from '../access/visibility.js';
import { inSideThread } from '../core/sideThread.js';
import { columnOf } from '../db/rows.js';
import { sendDownload } from '../http/download.js';
import { pageLink } from '../http/links.js';
import { loadPlace, placesOf } from '../locations/places.js';

const labelSheet = inSideThread(new URL('sheet.js', import.meta.url), 'labelSheet');

const roles = ['administrator'];

const inWalkingOrder = new Intl.Collator('en', { numeric: true }).compare;

const lineageOf = ({ ancestors, name }) => [...columnOf(ancestors, 'name'), name].join('\t');

async function placesInArea({ db }, id) {
  const area = found(await db('areas').where({ id }).first(), 'area');
  const places = await placesOf(db, await db('locations').where({ areaId: id, archived: false }));
  if (places.size === 0) throw new Refusal('incomplete', `${area.name} has no locations to label.`);
  return [...places.values()].sort((a, b) => inWalkingOrder(lineageOf(a), lineageOf(b)));
}

const LOOPBACK = /^((.+\.)?localhost|127(\.\d+){3}|0\.0\.0\.0|\[::1?\])$/;

/** The address in the labels' codes. One that is `local` leads each phone back to itself. */
function addressOf(core, request) {
  const { origin, hostname } = pageLink(core, request, '');
  return { origin, local: LOOPBACK.test(hostname) };
}

export default function labelRoutes(route, core) {
  async function sendLabels(request, reply, places) {
    // The link holds the id, so a label outlasts a new name or tag.
    const labels = places.map(({ id, tag, name, area, ancestors }) => ({
      link: pageLink(core, request, `locations/${id}`).href,
      tag,
      name,
      where: pathOf({ area, within: columnOf(ancestors, 'name') }),
    }));
    const { origin, local } = addressOf(core, request);
    const caption = local ? `Test only: phones cannot open ${origin}` : 'Scan with your camera to check in';
    const bytes = await labelSheet({ title: `Labels for ${places[0].area}`, labels, caption });
    return sendDownload(reply, { name: 'labels.pdf', mediaType: 'application/pdf', bytes });
  }

  route.get('/labels/address', { summary: 'The address that QR labels would hold', roles }, (request) =>
    addressOf(core, request),
  );

  route.get(
    '/areas/:id/labels.pdf',
    { summary: "A4 sheets of QR labels for an area's locations", roles },
    async (request, reply) =>
      sendLabels(
        request,
        reply,
        await core.read(request.user, (scope) => placesInArea(scope, request.params.id)),
      ),
  );

  route.get(
    '/locations/:id/label.pdf',
    { summary: 'The QR label of one location', roles },
    async (request, reply) => {
      const place = await core.read(request.user, ({ db }) => loadPlace(db, request.params.id));
      return sendLabels(request, reply, [found(place, 'location')]);
    },
  );
}
