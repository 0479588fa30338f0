import { settingsSchema } from '@work-permit/rules';
import settings from '../../api/settings';
import EditForm from '../../components/admin/EditForm';
import FieldPair from '../../components/admin/FieldPair';
import FormSection from '../../components/FormSection';
import NamesField from '../../components/admin/NamesField';
import NumberField from '../../components/admin/NumberField';
import QueryState from '../../components/QueryState';
import Screen from '../../components/Screen';
import SwitchRow from '../../components/SwitchRow';
import TextField from '../../components/TextField';
import { withNumbers } from '../../helpers/records';
import useQualificationKinds from '../../hooks/admin/useQualificationKinds';
import useServerQuery from '../../hooks/server/useServerQuery';

const GAS_LIMITS = [
  { name: 'minOxygen', label: 'Lowest oxygen', unit: '%' },
  { name: 'maxOxygen', label: 'Highest oxygen', unit: '%' },
  { name: 'maxH2s', label: 'Highest H2S', unit: 'ppm' },
  { name: 'maxCo', label: 'Highest CO', unit: 'ppm' },
  { name: 'lelBelow', label: 'Flammables below', unit: '% LEL' },
  { name: 'gasTestMinutes', label: 'A test lasts', unit: 'min' },
];

const toInput = withNumbers(...GAS_LIMITS.map(({ name }) => name), 'maxAccuracyM', 'conflictDistanceM');

function SettingsFields({ form }) {
  const kinds = useQualificationKinds();
  return (
    <>
      <FormSection title="The plant" subtitle={`Times are kept in ${form.values.timeZone}.`}>
        <TextField label="Plant name" {...form.field('name')} />
        <TextField
          multiline
          label="Emergency instructions"
          hint="Contractors confirm that they have read these when they accept a permit."
          {...form.field('emergencyInstructions')}
        />
        <SwitchRow
          label="Allow signing in browsers"
          description="With a passkey. Unlike a phone’s key, a PIN can unlock it, and the device is not checked for rooting."
          {...form.field('browserSigning')}
        />
      </FormSection>
      <FormSection
        title="Gas tests"
        subtitle="A reading outside these limits stops the work at its location."
      >
        <FieldPair least={135}>
          {GAS_LIMITS.map(({ name, ...limit }) => (
            <NumberField key={name} decimal {...limit} {...form.field(name)} />
          ))}
        </FieldPair>
      </FormSection>
      <FormSection title="Distances">
        <FieldPair>
          <NumberField
            label="Weakest GPS accuracy"
            unit="m"
            hint="A rougher position cannot check in."
            {...form.field('maxAccuracyM')}
          />
          <NumberField
            label="Conflict distance"
            unit="m"
            hint="Work this close together is checked for conflicts."
            {...form.field('conflictDistanceM')}
          />
        </FieldPair>
      </FormSection>
      <FormSection title="Contractors" subtitle="A new demand holds at once, for work under way too.">
        <NamesField
          label="Papers that each company needs"
          autoCapitalize="none"
          {...form.field('requiredPaperKinds')}
        />
        <NamesField
          label="Qualifications that each worker needs"
          autoCapitalize="none"
          suggestions={kinds}
          {...form.field('externalQualificationKinds')}
        />
      </FormSection>
    </>
  );
}

export default function SettingsFormScreen() {
  const stored = useServerQuery(['editing', 'settings'], settings.get, { gcTime: 0 });
  return (
    <Screen title="Plant settings">
      <QueryState query={stored}>
        {(opened) => (
          <EditForm
            schema={settingsSchema}
            record={opened}
            valuesOf={({ etag, ...values }) => values}
            toInput={toInput}
            save={(_input, { record, edits }) => settings.update(record, edits)}
            success="Settings saved"
          >
            {(form) => <SettingsFields form={form} />}
          </EditForm>
        )}
      </QueryState>
    </Screen>
  );
}
