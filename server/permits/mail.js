import { awaitedAction, rolesAwaitedBy } from '#rules';
import { seesCompany } from '../access/visibility.js';
import { endMatters, mailablePeople, post } from '../mail/outbox.js';
import { completePermits } from './load.js';

const ASKS = {
  take: 'A request is waiting for an issuer',
  sign_area: 'Waiting for your signature',
  sign_safety: 'Waiting for your signature',
  sign_accept: 'Waiting for your acceptance',
  sign_handback: 'Waiting for your handback signature',
};

/** The states in which a permit starts to wait for somebody. */
const AWAITING_STATES = ['draft', 'pending_signatures', 'approved', 'handback'];

/** Writes to those for whom a permit has just begun to wait. What it waited for until now is over. */
export async function mailThoseAwaited(tx, row) {
  const matter = `awaited on ${row.id}`;
  // The rest of a crew may still accept once the first has started.
  if (row.state !== 'active') await endMatters(tx, [matter]);
  if (!tx.sendsMail || !AWAITING_STATES.includes(row.state)) return;
  const [permit] = await completePermits(tx, [row]);
  const { number, content, place } = permit;
  const people = await mailablePeople(tx, {
    ids: [...place.areaAuthorityIds, ...permit.performerIds],
    roles: rolesAwaitedBy(permit),
  });
  for (const user of people.filter((person) => seesCompany(person, permit.companyId))) {
    const ask = ASKS[awaitedAction({ ...tx, permit, user })];
    if (!ask) continue;
    post(tx, [user.id], {
      subject: `${ask}: ${number}`,
      text: `${number}: ${content.type.name} at ${place.name}, by ${content.company.name}.`,
      page: `permits/${permit.id}`,
      matter,
    });
  }
}
