import { capitalised, crewHearing, hearsOf, issuerIdsOf } from '#rules';
import { alertWordsFor, seesAlert } from '../access/visibility.js';
import { loadPlace } from '../locations/places.js';
import { mailablePeople, post, withdrawLetters } from '../mail/outbox.js';

/** A letter that has yet to go out gives way to this one. */
export async function mailAlert(tx, alert, heading = `${capitalised(alert.severity)} alert`) {
  if (!tx.sendsMail) return;
  const place = await loadPlace(tx.db, alert.locationId);
  const people = await mailablePeople(tx, {
    ids: [...place.areaAuthorityIds, ...issuerIdsOf(alert), ...crewHearing(alert)],
    roles: ['safety_officer', 'contractor_supervisor'],
  });
  await withdrawLetters(tx, [alert.id]);
  for (const person of people.filter((each) => seesAlert(each, alert) && hearsOf(each, alert, place))) {
    const { title, message } = alertWordsFor(person, alert, tx);
    post(tx, [person.id], {
      subject: `${heading}: ${title.toLowerCase()} at ${place.name}`,
      text: message,
      page: 'alerts',
      matter: alert.id,
      urgent: alert.severity === 'critical',
    });
  }
}
