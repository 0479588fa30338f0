import { useNavigation } from '@react-navigation/native';
import RecordCard from '../../components/admin/RecordCard';
import RecordList from '../../components/admin/RecordList';
import ImportButton from '../../components/imports/ImportButton';
import registers from '../../constants/registers';
import useBoardRow from '../../hooks/sync/useBoardRow';

const { locations } = registers;
const NO_AUTHORITY = { label: 'Needs an authority', icon: 'key', tone: 'warning' };

function LocationRow({ location }) {
  const navigation = useNavigation();
  // Unlike the record, the board's row also counts the authorities that are handed down.
  const lacksAuthority = useBoardRow(location.id)?.areaAuthorityIds.length === 0;
  return (
    <RecordCard
      icon={locations.icon}
      title={location.name}
      subtitle={locations.describe(location)}
      pill={lacksAuthority && NO_AUTHORITY}
      onPress={() => navigation.navigate(locations.form, { id: location.id })}
    />
  );
}

export default function LocationsScreen() {
  return (
    <RecordList
      register={locations}
      title="Locations"
      searchLabel="Search by name or tag"
      emptyMessage="Add the places where work is done."
      actions={<ImportButton label="Import or export" screen="ImportLocations" />}
      renderItem={(location) => <LocationRow location={location} />}
    />
  );
}
