import { capitalised, hearsOf } from '#rules';
import { seesCompany } from '../access/visibility.js';
import { columnOf } from '../db/rows.js';
import { loadPlace } from '../locations/places.js';
import { mailablePeople, post } from '../mail/outbox.js';

export async function mailAlert(tx, alert, heading = `${capitalised(alert.severity)} alert`) {
  if (!tx.sendsMail) return;
  const place = await loadPlace(tx.db, alert.locationId);
  const permit = alert.permitId && (await tx.db('permits').where({ id: alert.permitId }).first());
  const people = await mailablePeople(tx, {
    ids: [...place.areaAuthorityIds, permit?.issuerId, ...(permit?.performerIds ?? [])],
    roles: ['safety_officer', 'contractor_supervisor'],
  });
  const hearers = people.filter(
    (person) => seesCompany(person, alert.companyId) && hearsOf(person, alert, { place, permit }),
  );
  post(tx, columnOf(hearers, 'id'), {
    subject: `${heading}: ${alert.kind.replace('_', ' ')} at ${place.name}`,
    text: alert.message,
    page: 'alerts',
    matter: alert.id,
    urgent: alert.severity === 'critical',
  });
}
