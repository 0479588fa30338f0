import { useNavigation } from '@react-navigation/native';
import RecordCard from '../../components/admin/RecordCard';
import RecordList from '../../components/admin/RecordList';
import TreeLine from '../../components/admin/TreeLine';
import ImportButton from '../../components/imports/ImportButton';
import registers from '../../constants/registers';
import useLocationTree from '../../hooks/admin/useLocationTree';
import useBoardRow from '../../hooks/sync/useBoardRow';

const { locations } = registers;
const NO_AUTHORITY = { label: 'Needs an authority', icon: 'key', tone: 'warning' };

// Unlike the record, the board's row also counts the authorities that are handed down.
const pillOf = (row) => row?.areaAuthorityIds.length === 0 && NO_AUTHORITY;

function LocationRow({ location }) {
  const navigation = useNavigation();
  const row = useBoardRow(location.id);
  return (
    <RecordCard
      icon={locations.icon}
      title={location.name}
      subtitle={locations.describe(row ?? location)}
      pill={pillOf(row)}
      onPress={() => navigation.navigate(locations.form, { id: location.id })}
    />
  );
}

export default function LocationsScreen() {
  const tree = useLocationTree();
  const lineOf = (line) => <TreeLine line={line} pill={pillOf(line.row)} onToggle={tree.toggle} />;
  return (
    <RecordList
      register={locations}
      title="Locations"
      searchLabel="Search by name or tag"
      emptyMessage="Add the places where work is done."
      actions={<ImportButton label="Import or export" screen="ImportLocations" />}
      overview={{ list: tree, renderItem: lineOf }}
      renderItem={(location) => <LocationRow location={location} />}
    />
  );
}
