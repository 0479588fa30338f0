import RecordCard from '../../components/admin/RecordCard';
import RecordList from '../../components/admin/RecordList';
import { typeIcon } from '../../constants/permits';
import registers from '../../constants/registers';
import { joinParts } from '../../helpers/text';

const { permitTypes } = registers;

const demandsOf = (type) =>
  joinParts(
    `Up to ${type.maxDurationHours} h`,
    type.requiredSignerRoles.includes('safety_officer') && 'Safety officer signs',
    type.gasTestRequired && 'Gas test',
  );

export default function PermitTypesScreen({ navigation }) {
  return (
    <RecordList
      register={permitTypes}
      title="Permit types"
      emptyMessage="A type says who must sign, and what performers must hold."
      renderItem={(type) => (
        <RecordCard
          icon={typeIcon(type.icon)}
          title={type.name}
          subtitle={demandsOf(type)}
          onPress={() => navigation.navigate(permitTypes.form, { id: type.id })}
        />
      )}
    />
  );
}
