import { hasRole } from '@work-permit/rules';
import { useState } from 'react';
import { View } from 'react-native';
import { layout } from '../../assets/theme/metrics';
import { BOARD_FILTERS, BOARD_STATUS_LOOK, EMPTY_AREA } from '../../constants/board';
import { filterChoices } from '../../helpers/board';
import { isInside } from '../../helpers/locationStatus';
import { plural } from '../../helpers/text';
import useCurrentUser from '../../hooks/session/useCurrentUser';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import ChoiceField from '../ChoiceField';
import IconButton from '../IconButton';
import SearchBox from '../SearchBox';
import Sheet from '../Sheet';
import SwitchRow from '../SwitchRow';

const STATUSES = Object.entries(BOARD_STATUS_LOOK)
  .filter(([value]) => !isInside(value))
  .map(([value, look]) => ({ value, ...look }));

function FilterSheet({ view, onClose }) {
  const user = useCurrentUser();
  const choices = { ...filterChoices([...view.busyRows, ...view.idleRows]), status: STATUSES };
  const buttons = (
    <ButtonRow>
      <Button kind="outlined" label="Clear" onPress={view.clear} />
      <Button label={`Show ${plural(view.found, 'location')}`} onPress={onClose} />
    </ButtonRow>
  );
  return (
    <Sheet visible title="Filter the board" onClose={onClose} footer={buttons}>
      {hasRole(user, 'area_authority') && (
        <SwitchRow
          label="My areas"
          description="Only where I am the authority"
          value={Boolean(view.filters.authorityId)}
          onChange={(on) => view.narrow({ authorityId: on ? user.id : null })}
        />
      )}
      {BOARD_FILTERS.map(({ key, label, any }) => (
        <ChoiceField
          key={key}
          clearable
          label={label}
          placeholder={any}
          options={choices[key]}
          known={[{ value: view.filters.areaId, label: EMPTY_AREA }]}
          disabled={choices[key].length === 0 && !view.filters[key]}
          value={view.filters[key]}
          onChange={(value) => view.narrow({ [key]: value })}
        />
      ))}
    </Sheet>
  );
}

export default function BoardSearch({ view, style }) {
  const [filtering, setFiltering] = useState(false);
  return (
    <View style={[layout.row, style]}>
      <SearchBox
        placeholder="Location or permit"
        value={view.filters.search}
        onChange={(search) => view.glance({ search })}
        style={layout.fill}
      />
      <IconButton
        boxed
        icon="options-outline"
        label="Filters"
        count={
          BOARD_FILTERS.filter(({ key }) => view.filters[key]).length + (view.filters.authorityId ? 1 : 0)
        }
        onPress={() => setFiltering(true)}
      />
      {filtering && <FilterSheet view={view} onClose={() => setFiltering(false)} />}
    </View>
  );
}
