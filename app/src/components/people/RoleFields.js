import { rolesOpenTo } from '@work-permit/rules';
import { View } from 'react-native';
import { ROLE_LOOK } from '../../constants/roles';
import { toggled } from '../../helpers/choices';
import CheckRow from '../CheckRow';
import Field from '../Field';

const DUTIES = {
  issuer: 'Drafts permits and signs them first',
  area_authority: 'Confirms that a location is safe, and takes it back',
  safety_officer: 'Signs high-risk permits and resolves alerts',
  performer: 'Accepts permits, checks in and does the work',
  administrator: 'Keeps the registers and settings, but cannot sign',
  contractor_supervisor: 'Keeps the company’s roster and requests permits',
};

export default function RoleFields({ company, value, onChange, error }) {
  return (
    <Field error={error}>
      <View role="group" aria-label="Roles">
        {rolesOpenTo(company).map((role) => (
          <CheckRow
            key={role}
            label={ROLE_LOOK[role].label}
            description={DUTIES[role]}
            value={value.includes(role)}
            onChange={() => onChange(toggled(value, role))}
          />
        ))}
      </View>
    </Field>
  );
}
