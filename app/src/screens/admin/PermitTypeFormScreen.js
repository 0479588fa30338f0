import { PERMIT_TYPE_ICONS, permitTypeSchema } from '@work-permit/rules';
import { View } from 'react-native';
import FormSection from '../../components/FormSection';
import NamesField from '../../components/admin/NamesField';
import NumberField from '../../components/admin/NumberField';
import RecordForm from '../../components/admin/RecordForm';
import CheckRow from '../../components/CheckRow';
import ChoiceField from '../../components/ChoiceField';
import SwitchRow from '../../components/SwitchRow';
import TextField from '../../components/TextField';
import registers from '../../constants/registers';
import { ROLE_LOOK } from '../../constants/roles';
import { toggled } from '../../helpers/choices';
import { withNumbers } from '../../helpers/records';
import useQualificationKinds from '../../hooks/admin/useQualificationKinds';
import usePlant from '../../hooks/session/usePlant';

const ALWAYS_SIGN = ['issuer', 'area_authority'];
const ICON_NAMES = {
  construct: 'Tools',
  cube: 'Vessel',
  'arrow-up': 'Height',
  flash: 'Lightning',
  flame: 'Flame',
  water: 'Liquid',
  nuclear: 'Radiation',
  layers: 'Ground',
};
const ICONS = PERMIT_TYPE_ICONS.map((icon) => ({ value: icon, label: ICON_NAMES[icon], icon }));

const BLANK = {
  name: '',
  icon: 'construct',
  maxDurationHours: 12,
  requiredSignerRoles: ALWAYS_SIGN,
  requiredQualIds: [],
  gasTestRequired: false,
  maxLel: '',
  usualHazards: [],
  usualPrecautions: [],
};

function SignerRows({ value, onChange }) {
  return (
    <View>
      {ALWAYS_SIGN.map((role) => (
        <CheckRow key={role} disabled value label={ROLE_LOOK[role].label} description="Signs every permit" />
      ))}
      <CheckRow
        label={ROLE_LOOK.safety_officer.label}
        description="For high-risk work"
        value={value.includes('safety_officer')}
        onChange={() => onChange(toggled(value, 'safety_officer'))}
      />
    </View>
  );
}

export default function PermitTypeFormScreen() {
  const kinds = useQualificationKinds();
  const { lelBelow } = usePlant().settings;
  return (
    <RecordForm
      register={registers.permitTypes}
      schema={permitTypeSchema}
      blank={BLANK}
      toInput={withNumbers('maxDurationHours', 'maxLel')}
    >
      {(form) => (
        <>
          <FormSection title="The work">
            <TextField label="Name" placeholder="Such as Hot work" {...form.field('name')} />
            <ChoiceField label="Icon" options={ICONS} {...form.field('icon')} />
            <NumberField label="Longest duration" unit="hours" {...form.field('maxDurationHours')} />
            <NamesField
              label="Required qualifications"
              autoCapitalize="none"
              hint="Every performer must hold each one until the work ends."
              suggestions={kinds}
              {...form.field('requiredQualIds')}
            />
          </FormSection>
          <FormSection title="Required signers">
            <SignerRows {...form.field('requiredSignerRoles')} />
          </FormSection>
          <FormSection title="Gas">
            <SwitchRow
              label="Gas test required"
              description="Nobody checks in without a recent test that passed."
              {...form.field('gasTestRequired')}
            />
            <NumberField
              decimal
              label="Highest flammable gas"
              unit="% LEL"
              hint={`Optional, to be stricter than the plant’s limit of below ${lelBelow} %.`}
              {...form.field('maxLel')}
            />
          </FormSection>
          <FormSection
            title="Ready to tick"
            subtitle="The issuer is offered these on every permit of this type."
          >
            <NamesField label="Usual hazards" {...form.field('usualHazards')} />
            <NamesField label="Usual precautions" {...form.field('usualPrecautions')} />
          </FormSection>
        </>
      )}
    </RecordForm>
  );
}
