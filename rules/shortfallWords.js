const SENTENCES = {
  unverified: ({ name, item }) => `${name}'s "${item}" has not been verified yet.`,
  expired: ({ name, item, until }) => `${name}'s "${item}" is valid only until ${until}.`,
  lacking: ({ name, item }) => `${name} lacks "${item}".`,
  deactivated: ({ name }) => `${name}'s account is deactivated.`,
  barred: ({ name }) => `${name} is barred from the plant.`,
  no_role: ({ name }) => `${name} does not have the performer role.`,
  other_company: ({ name, what }) => `${name} does not belong to ${what}.`,
  archived: ({ name }) => `${name} is archived.`,
  unapproved: ({ name }) => `${name} has not been approved by the plant.`,
  suspended: ({ name }) => `${name} is suspended.`,
  contract_ended: ({ name, until }) => `${name}'s contract runs only until ${until}.`,
  not_cleared: ({ name, what }) => `${name} is not cleared for ${what}.`,
  // The subcontractor reads this sentence, and may not read another company's papers.
  main_contractor: ({ name }) => `${name} works under a main contractor that is not cleared to work.`,
};

export const shortfallInWords = (shortfall) => SENTENCES[shortfall.reason](shortfall);

export const isOfQualification = ({ userId, reason }) =>
  Boolean(userId) && ['unverified', 'expired', 'lacking'].includes(reason);
