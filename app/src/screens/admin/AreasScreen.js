import RecordCard from '../../components/admin/RecordCard';
import RecordList from '../../components/admin/RecordList';
import registers from '../../constants/registers';
import { joinParts, plural } from '../../helpers/text';

const { areas } = registers;

const handedDown = ({ areaAuthorityIds, hazards, allowedFrom, allowedTo, musterPoint }) =>
  joinParts(
    areaAuthorityIds.length > 0 && plural(areaAuthorityIds.length, 'authority', 'authorities'),
    hazards.length > 0 && plural(hazards.length, 'hazard'),
    allowedFrom && `${allowedFrom} – ${allowedTo}`,
    musterPoint,
  );

export default function AreasScreen({ navigation }) {
  return (
    <RecordList
      register={areas}
      title="Areas"
      emptyMessage="An area appears here as soon as a location names it."
      newRecord={false}
      renderItem={(area) => (
        <RecordCard
          icon={areas.icon}
          title={area.name}
          subtitle={handedDown(area) || 'Hands nothing down yet'}
          onPress={() => navigation.navigate(areas.form, { id: area.id })}
        />
      )}
    />
  );
}
