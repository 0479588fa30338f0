import { nameKey, searchKey } from '#rules';
import { newId } from '../newId.js';
import { lostZeros, tidy, withoutLeadingZeros } from '../sheets/cells.js';
import { quoted, RowFault } from '../sheets/faults.js';

const knownAs = ({ before, given }) => ({ ...before, ...given });

/**
 * The company of a row. `only` is the one company that this import is for, if there is one. The answer is then
 * the same for any other name, so that a supervisor can't find out which companies the plant has.
 */
export function companyOf({ company: name, email }, { companies, only, roster }) {
  const named = name && companies.find((company) => company.nameKey === nameKey(name));
  if (only && name && named !== only)
    throw new RowFault(`This import is for ${only.name} only. Correct the company, or leave it empty.`);
  if (name && !named)
    throw new RowFault(
      `There is no company called ${quoted(name)}. Check the spelling, or add the company first.`,
    );
  const company = only || named || companies.find(({ id }) => id === roster.withEmail(email)?.companyId);
  if (!company) throw new RowFault('Company is missing.');
  return company;
}

/** The person that a row stands for, by e-mail or else by badge, or a new one. */
export function personOf({ name, email, badge }, company, { roster }) {
  if (!email && !badge) {
    throw new RowFault('Give an e-mail address or a badge, by which this person is recognised next time.');
  }
  if (roster.isHiddenEmail(email)) {
    throw new RowFault("This e-mail address cannot be used. Leave it out, or ask the plant's administrator.");
  }
  const byEmail = roster.withEmail(email);
  const byBadge = roster.withBadge(company.id, badge);
  if (byEmail && byEmail.companyId !== company.id) {
    throw new RowFault(
      `${knownAs(byEmail).name} has this e-mail address, and is not at ${company.name}. An import moves nobody between companies.`,
    );
  }

  // A pass or a mailbox that was handed on must not hand on its last holder's qualifications.
  const isCalledSo = (person) => searchKey(tidy(person.name)) === searchKey(name);
  if (byBadge && byBadge !== byEmail && (byEmail || (byBadge.before && !isCalledSo(byBadge.before)))) {
    throw new RowFault(
      `The badge ${quoted(badge)} belongs to ${knownAs(byBadge).name}. If it was handed on, take it off them in the app first. If the name has changed, change it there.`,
    );
  }
  if (byEmail?.before && !isCalledSo(byEmail.before)) {
    throw new RowFault(
      `This e-mail address belongs to ${byEmail.before.name}. If it was handed on, take it off them in the app first. If the name has changed, change it there.`,
    );
  }
  const lookalike = badge && !byBadge && roster.withPaddedBadge(company.id, badge);
  if (lookalike && (isCalledSo(lookalike) || lookalike === byEmail?.before))
    throw new RowFault(lostZeros('Badge', badge, lookalike.badge));

  // The plant may know them by the same badge without its zeros.
  const unpadded = roster.withBadge(company.id, badge && withoutLeadingZeros(badge));
  const byDigits = unpadded?.before && isCalledSo(unpadded.before) ? unpadded : null;

  return (
    byEmail ??
    byBadge ??
    byDigits ?? { id: newId(), companyId: company.id, held: [], given: {}, givenIn: {}, added: [] }
  );
}
