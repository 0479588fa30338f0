import { PERMIT_STATES } from '@work-permit/rules';
import { useState } from 'react';
import permits from '../../api/permits';
import FieldPair from '../../components/admin/FieldPair';
import RecordChoice from '../../components/admin/RecordChoice';
import Body from '../../components/Body';
import ChipGroup from '../../components/ChipGroup';
import DateField from '../../components/DateField';
import DownloadRow from '../../components/files/DownloadRow';
import FormSection from '../../components/FormSection';
import MenuGroup from '../../components/MenuGroup';
import Screen from '../../components/Screen';
import { PERMIT_STATE_LOOK } from '../../constants/permits';
import registers from '../../constants/registers';
import { readingProblems } from '../../helpers/records';

const EVERYTHING = { from: null, to: null, areaId: null, typeId: null, companyId: null, state: [] };
const STATE_OPTIONS = PERMIT_STATES.map((value) => ({ value, label: PERMIT_STATE_LOOK[value].label }));

export default function RegisterScreen() {
  const [filters, setFilters] = useState(EVERYTHING);
  const field = (name) => ({
    value: filters[name],
    onChange: (value) => setFilters({ ...filters, [name]: value }),
  });
  const choice = (name) => ({
    ...field(name),
    clearable: true,
    placeholder: 'Any',
    filter: { archived: 'any' },
  });
  const unreadable = readingProblems(filters);
  const [problem] = Object.values(unreadable);
  const endsTooSoon = !problem && filters.from && filters.to && filters.to < filters.from;

  async function download(format) {
    if (problem) throw new Error(problem);
    return permits.register(format, { ...filters, state: filters.state.join() || null });
  }

  return (
    <Screen title="Permit register">
      <Body>
        <FormSection
          title="Which permits"
          subtitle="A permit counts if it was planned for the period, or was under way in it."
        >
          <FieldPair>
            <DateField clearable label="From" {...field('from')} error={unreadable.from} />
            <DateField
              clearable
              label="To"
              {...field('to')}
              error={endsTooSoon ? 'The period ends before it starts.' : unreadable.to}
            />
          </FieldPair>
          <RecordChoice label="Area" register={registers.areas} {...choice('areaId')} />
          <RecordChoice label="Permit type" register={registers.permitTypes} {...choice('typeId')} />
          <RecordChoice label="Company" register={registers.companies} {...choice('companyId')} />
          <ChipGroup
            multiple
            label="States"
            hint="With none chosen, every state is included."
            options={STATE_OPTIONS}
            {...field('state')}
          />
        </FormSection>
        <MenuGroup>
          <DownloadRow
            icon="list"
            label="Register"
            description="One row for each permit, in plant time"
            fileName="Permit register"
            fetchBytes={download}
          />
        </MenuGroup>
      </Body>
    </Screen>
  );
}
