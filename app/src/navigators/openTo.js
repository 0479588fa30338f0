import { hasRole } from '@work-permit/rules';

/** A filter for the tables of routes and tabs. */
export default function openTo(user) {
  return ({ roles }) => !roles || hasRole(user, ...roles);
}
