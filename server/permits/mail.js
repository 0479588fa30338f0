import { awaitedAction, rolesAwaitedBy } from '#rules';
import { seesCompany } from '../access/visibility.js';
import { mailablePeople, post } from '../mail/outbox.js';
import { completePermits } from './load.js';

const ASKS = {
  take: 'A request is waiting for an issuer',
  sign_area: 'Waiting for your signature',
  sign_safety: 'Waiting for your signature',
  sign_accept: 'Waiting for your acceptance',
  sign_handback: 'Waiting for your handback signature',
};

/** Writes to those for whom a permit has just begun to wait. */
export async function mailThoseAwaited(tx, row) {
  if (!tx.sendsMail) return;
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
    });
  }
}
