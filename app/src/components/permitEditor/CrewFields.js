import { lastWorkDay, personShortfalls, requiredKinds } from '@work-permit/rules';
import companies from '../../api/companies';
import users from '../../api/users';
import usePlant from '../../hooks/session/usePlant';
import useNow from '../../hooks/sync/useNow';
import useDialogs from '../../hooks/ui/useDialogs';
import ChoiceField from '../ChoiceField';
import Shortfalls from '../permit/Shortfalls';
import FormSection from '../FormSection';

const CLEARED = { icon: 'checkmark-circle', tone: 'success' };
const NOT_CLEARED = { icon: 'alert-circle', tone: 'danger' };

const FILES_STAY = {
  title: 'Change the company?',
  message: 'The saved attachments may belong to the present company, so they are taken off this permit.',
  confirmLabel: 'Change company',
  danger: true,
};

const inSentences = (shortfalls) => shortfalls.map(({ message }) => message).join(' ');

const COMPANIES = {
  key: 'companies',
  fetchPage: companies.list,
  toOption: ({ id, name, type, ready, shortfalls }) => ({
    value: id,
    label: name,
    description: inSentences(shortfalls) || (type === 'external' ? 'Contractor' : 'The plant’s own staff'),
    ...(!ready && NOT_CLEARED),
  }),
};

/** The company's performers, each with what they lack for this work. */
function usePerformers({ companyId, plannedEnd }, { type, company }) {
  const { settings, utcOffsets } = usePlant();
  const now = useNow(60_000);

  function standingOf(person) {
    if (!type || !company) return {};
    const shortfalls = personShortfalls(person, {
      company,
      kinds: requiredKinds(type, company, settings),
      lastDay: lastWorkDay(plannedEnd ?? now, now, utcOffsets),
    });
    return shortfalls.length === 0
      ? { ...CLEARED, description: 'Cleared for this work' }
      : { ...NOT_CLEARED, description: inSentences(shortfalls) };
  }

  return {
    key: ['performers', companyId],
    fetchPage: (params) => users.list({ ...params, role: 'performer', companyId }),
    toOption: (person) => ({ value: person.id, label: person.name, ...standingOf(person) }),
  };
}

export default function CrewFields({ form, facts, permit, companyFixed }) {
  const { values, known } = form;
  const { confirm } = useDialogs();
  const isRequested = Boolean(permit?.requestedById);
  const performers = usePerformers(values, facts);

  async function chooseCompany(companyId, option) {
    if (companyId === values.companyId) return;
    const attachments = values.attachments.filter(({ id }) => !permit?.attachmentIds.includes(id));
    if (attachments.length < values.attachments.length && !(await confirm(FILES_STAY))) return;
    form.pick({ companyId, performerIds: [], crewLeadId: null, attachments }, option);
  }
  const choosePerformers = (performerIds, option) =>
    form.pick(
      { performerIds, crewLeadId: performerIds.includes(values.crewLeadId) ? values.crewLeadId : null },
      option,
    );

  return (
    <FormSection title="Who">
      <ChoiceField
        label="Company"
        source={COMPANIES}
        known={known}
        disabled={companyFixed || isRequested}
        hint={
          isRequested && !companyFixed
            ? 'It requested this permit. For another company, draft a new one.'
            : undefined
        }
        {...form.field('companyId')}
        onChange={chooseCompany}
      />
      <ChoiceField
        multiple
        label="Performers"
        placeholder="Choose the crew"
        source={performers}
        known={known}
        {...form.field('performerIds')}
        onChange={choosePerformers}
      />
      <Shortfalls shortfalls={facts.shortfalls} />
      {(values.performerIds.length > 1 || values.crewLeadId) && (
        <ChoiceField
          clearable
          label="Crew lead"
          placeholder="Nobody"
          hint="Optional. A lead can check in those who have no phone."
          options={known.filter(({ value }) => values.performerIds.includes(value))}
          {...form.field('crewLeadId')}
        />
      )}
    </FormSection>
  );
}
