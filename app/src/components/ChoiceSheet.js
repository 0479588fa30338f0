import { searchKey } from '@work-permit/rules';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../assets/theme/metrics';
import { asOption, chosenValues, toggled } from '../helpers/choices';
import { joinParts } from '../helpers/text';
import Button from './Button';
import ChoiceList from './choices/ChoiceList';
import ChoiceRow from './choices/ChoiceRow';
import ServerChoices from './choices/ServerChoices';
import SearchBox from './SearchBox';
import Sheet from './Sheet';

const SEARCH_FROM = 8;

function matching(options, search) {
  const key = searchKey(search);
  return options
    .map(asOption)
    .filter(({ label, description }) => searchKey(joinParts(label, description)).includes(key));
}

/** Picks one or several of `options`, or of the pages that `source` fetches from the server. */
export default function ChoiceSheet({
  visible,
  onClose,
  title,
  value,
  onChange,
  multiple,
  options,
  source,
  onCreate,
}) {
  const [typed, setTyped] = useState('');
  const search = typed.trim();
  const chosen = chosenValues(value);

  const close = () => {
    setTyped('');
    onClose();
  };
  const pick = (option) => {
    onChange(multiple ? toggled(chosen, option.value) : option.value, option);
    if (!multiple) close();
  };
  const create = () => {
    onCreate(search);
    close();
  };

  const choices = { chosen, multiple, onPick: pick };
  const sheet = {
    visible,
    onClose: close,
    title,
    footer: multiple && <Button label="Done" onPress={close} />,
  };

  if (!onCreate && options?.length > 0 && options.length < SEARCH_FROM) {
    return (
      <Sheet {...sheet}>
        <View>
          {options.map(asOption).map((option) => (
            <ChoiceRow key={option.value} option={option} {...choices} />
          ))}
        </View>
      </Sheet>
    );
  }
  return (
    <Sheet list {...sheet}>
      <View style={styles.search}>
        <SearchBox value={typed} onChange={setTyped} placeholder={onCreate ? 'Search or add' : 'Search'} />
        {onCreate && search ? (
          <Button small kind="outlined" icon="add" label={`Add “${search}”`} onPress={create} />
        ) : null}
      </View>
      {source ? (
        <ServerChoices {...choices} source={source} search={search} />
      ) : (
        visible && <ChoiceList {...choices} options={matching(options, search)} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingVertical: space.xs, gap: space.sm },
});
