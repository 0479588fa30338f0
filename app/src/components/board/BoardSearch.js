import { useState } from 'react';
import { View } from 'react-native';
import { layout } from '../../assets/theme/metrics';
import { BOARD_FILTERS } from '../../constants/board';
import { filterChoices } from '../../helpers/board';
import { plural } from '../../helpers/text';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import ChoiceField from '../ChoiceField';
import IconButton from '../IconButton';
import SearchBox from '../SearchBox';
import Sheet from '../Sheet';

function FilterSheet({ rows, view, onClose }) {
  const choices = filterChoices(rows);
  const buttons = (
    <ButtonRow>
      <Button kind="outlined" label="Clear" onPress={view.clear} />
      <Button label={`Show ${plural(view.busy.length + view.idleCount, 'location')}`} onPress={onClose} />
    </ButtonRow>
  );
  return (
    <Sheet visible title="Filter the board" onClose={onClose} footer={buttons}>
      {BOARD_FILTERS.map(({ key, label, any }) => (
        <ChoiceField
          key={key}
          clearable
          label={label}
          placeholder={any}
          options={choices[key]}
          disabled={choices[key].length === 0 && !view.filters[key]}
          value={view.filters[key]}
          onChange={(value) => view.narrow({ [key]: value })}
        />
      ))}
    </Sheet>
  );
}

export default function BoardSearch({ rows, view, style }) {
  const [filtering, setFiltering] = useState(false);
  return (
    <View style={[layout.row, style]}>
      <SearchBox
        placeholder="Location or permit"
        value={view.filters.search}
        onChange={(search) => view.narrow({ search })}
        style={layout.fill}
      />
      <IconButton
        boxed
        icon="options-outline"
        label="Filters"
        count={BOARD_FILTERS.filter(({ key }) => view.filters[key]).length}
        onPress={() => setFiltering(true)}
      />
      {filtering && <FilterSheet rows={rows} view={view} onClose={() => setFiltering(false)} />}
    </View>
  );
}
