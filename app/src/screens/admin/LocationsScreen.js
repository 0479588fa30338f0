import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import RecordCard from '../../components/admin/RecordCard';
import RecordList from '../../components/admin/RecordList';
import TreeLine from '../../components/admin/TreeLine';
import ImportButton from '../../components/imports/ImportButton';
import registers from '../../constants/registers';
import useLocationTree from '../../hooks/admin/useLocationTree';
import useStatusLook from '../../hooks/board/useStatusLook';
import useDebounced from '../../hooks/ui/useDebounced';

const { locations } = registers;
const NO_AUTHORITY = { label: 'Needs an authority', icon: 'key', tone: 'warning' };

function LocationRow({ location, pill }) {
  const navigation = useNavigation();
  return (
    <RecordCard
      icon={locations.icon}
      title={location.name}
      subtitle={locations.describe(location)}
      pill={pill}
      onPress={() => navigation.navigate(locations.form, { id: location.id })}
    />
  );
}

export default function LocationsScreen() {
  const [search, setSearch] = useState('');
  const tree = useLocationTree(useDebounced(search));
  const statusLookOf = useStatusLook();
  // Unlike the record, the board's row also counts the authorities that are handed down.
  const pillOf = (row) => row && (row.areaAuthorityIds.length === 0 ? NO_AUTHORITY : statusLookOf(row));
  const lineOf = (line) =>
    line.found ? (
      <LocationRow location={line.row} pill={pillOf(line.row)} />
    ) : (
      <TreeLine line={line} pill={pillOf(line.row)} onToggle={tree.toggle} />
    );
  return (
    <RecordList
      register={locations}
      title="Locations"
      searchLabel="Search by name or tag"
      emptyMessage="Add the places where work is done."
      actions={<ImportButton label="Import or export" screen="ImportLocations" />}
      overview={{ list: tree, renderItem: lineOf }}
      onSearch={setSearch}
      renderItem={(location) => <LocationRow location={location} />}
    />
  );
}
