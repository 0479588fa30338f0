import { companySchema, hasRole } from '@work-permit/rules';
import FieldPair from '../../components/admin/FieldPair';
import FormSection from '../../components/FormSection';
import RecordChoice from '../../components/admin/RecordChoice';
import RecordForm from '../../components/admin/RecordForm';
import ChipGroup from '../../components/ChipGroup';
import DateField from '../../components/DateField';
import TextField from '../../components/TextField';
import registers from '../../constants/registers';
import useCurrentUser from '../../hooks/session/useCurrentUser';

const { areas, companies, people, permitTypes } = registers;
const TYPES = ['external', 'internal'].map((type) => ({ value: type, label: companies.describe({ type }) }));

const BLANK = {
  name: '',
  type: 'external',
  contractUntil: null,
  parentId: null,
  sponsorId: null,
  contactName: '',
  contactPhone: '',
  contactEmail: '',
  permitTypeIds: [],
  areaIds: [],
};

function Particulars({ form, company }) {
  return (
    <>
      <FormSection title="The company">
        <TextField label="Name" {...form.field('name')} />
        <ChipGroup label="Type" options={TYPES} {...form.field('type')} />
      </FormSection>
      {form.values.type === 'external' && (
        <FormSection title="Contract">
          <DateField
            clearable
            label="Contract ends"
            hint="Optional. It cannot work after that day."
            {...form.field('contractUntil')}
          />
          <RecordChoice
            clearable
            label="Main contractor"
            placeholder="None"
            hint="A subcontractor needs its own approval, and stops whenever its main contractor does."
            register={companies}
            filter={{ type: 'external' }}
            where={({ id }) => id !== company?.id}
            {...form.field('parentId')}
          />
          <RecordChoice
            clearable
            label="Sponsor"
            placeholder="Nobody"
            hint="The person at the plant who answers for it."
            register={people}
            filter={{ external: false }}
            {...form.field('sponsorId')}
          />
        </FormSection>
      )}
      <FormSection title="Contact" subtitle="Optional">
        <TextField label="Contact person" {...form.field('contactName')} />
        <FieldPair>
          <TextField label="Phone" inputMode="tel" {...form.field('contactPhone')} />
          <TextField label="E-mail" inputMode="email" autoCapitalize="none" {...form.field('contactEmail')} />
        </FieldPair>
      </FormSection>
    </>
  );
}

export default function CompanyFormScreen({ navigation, route }) {
  // A safety officer decides what a company may do. The rest of its record is the administrator's.
  const user = useCurrentUser();
  const isAdministrator = hasRole(user, 'administrator');
  const mayArchive = isAdministrator && route.params?.id !== user.companyId;
  return (
    <RecordForm
      register={mayArchive ? companies : { ...companies, retire: null }}
      schema={companySchema}
      blank={BLANK}
      onCreated={({ id, type }) =>
        type === 'external' ? navigation.replace('Company', { id }) : navigation.goBack()
      }
    >
      {(form, company) => (
        <>
          {isAdministrator && <Particulars form={form} company={company} />}
          <FormSection title="Cleared for" subtitle={isAdministrator ? undefined : company?.name}>
            <RecordChoice
              multiple
              clearable
              label="Permit types"
              placeholder="All types"
              register={permitTypes}
              {...form.field('permitTypeIds')}
            />
            <RecordChoice
              multiple
              clearable
              label="Areas"
              placeholder="All areas"
              register={areas}
              {...form.field('areaIds')}
            />
          </FormSection>
        </>
      )}
    </RecordForm>
  );
}
