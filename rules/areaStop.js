import { hasRole, isAuthorityAt, onlyFor } from './people.js';
import { Refusal } from './refusal.js';

const overseerRefusal = (user, area) =>
  hasRole(user, 'safety_officer') || isAuthorityAt(area, user)
    ? null
    : onlyFor("a safety officer or the area's authority");

/** A safety officer can take over an authority's stop. */
export function stopRefusal(user, area) {
  const addsNothing = area.stop && (area.stop.bySafety || !hasRole(user, 'safety_officer'));
  return (
    overseerRefusal(user, area) ??
    (addsNothing ? new Refusal('wrong_state', `${area.name} is stopped already.`) : null)
  );
}

export function allClearRefusal(user, area) {
  if (area.stop?.bySafety && !hasRole(user, 'safety_officer')) {
    return new Refusal(
      'forbidden',
      `A safety officer stopped ${area.name}, so only a safety officer can give the all-clear.`,
    );
  }
  return (
    overseerRefusal(user, area) ??
    (area.stop ? null : new Refusal('wrong_state', `${area.name} is not stopped.`))
  );
}

/** A stop reaches the work that is in its area at that moment, so none may cross the boundary while it lasts. */
export function stopEvasionRefusal(before, after) {
  const stopped = before.areaId !== after.areaId && [before, after].find(({ stop }) => stop);
  return stopped
    ? new Refusal(
        'in_use',
        `${after.name} has unfinished permits, so it cannot change its area until the all-clear in ${stopped.area}.`,
      )
    : null;
}
