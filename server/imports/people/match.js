import { nameKey } from '#rules';
import { newId } from '../newId.js';
import { lostZeros } from '../sheets/cells.js';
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
export function personOf({ name, email, badge }, company, roster) {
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

  const isCalledSo = (person) => nameKey(person.name) === nameKey(name);
  if (byBadge && byBadge !== byEmail) {
    // A pass that was handed on must not hand on its last holder's qualifications.
    const holder = knownAs(byBadge);
    if (byEmail || (email && holder.email && !isCalledSo(holder)))
      throw new RowFault(`The badge ${quoted(badge)} belongs to ${holder.name}.`);
  }
  const lookalike = badge && !byBadge && roster.withPaddedBadge(company.id, badge);
  if (lookalike && (isCalledSo(lookalike) || lookalike === byEmail?.before))
    throw new RowFault(lostZeros('Badge', badge, lookalike.badge));

  return (
    byEmail ?? byBadge ?? { id: newId(), companyId: company.id, held: [], given: {}, givenIn: {}, added: [] }
  );
}
