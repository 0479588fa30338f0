import { searchKey } from '@work-permit/rules';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../assets/theme/metrics';
import { asOption, chosenValues, toggled, withHeld } from '../helpers/choices';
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
  return options.filter(({ label, description }) => searchKey(joinParts(label, description)).includes(key));
}

/** Picks one or several of `options`, or of the pages that `source` fetches from the server. `held` are earlier choices. */
export default function ChoiceSheet({
  visible,
  onClose,
  title,
  value,
  onChange,
  multiple,
  options,
  source,
  held = [],
  onCreate,
}) {
  const [typed, setTyped] = useState('');
  const search = typed.trim();
  const chosen = chosenValues(value);
  const listed = options && withHeld(options.map(asOption), held);

  const close = () => {
    setTyped('');
    onClose();
  };
  const pick = (option) => {
    if (multiple || option.value !== value)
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

  if (!onCreate && listed?.length > 0 && listed.length < SEARCH_FROM) {
    return (
      <Sheet {...sheet}>
        <View>
          {listed.map((option) => (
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
        <ServerChoices {...choices} source={source} held={held} search={search} />
      ) : (
        visible && <ChoiceList {...choices} options={matching(listed, search)} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingVertical: space.xs, gap: space.sm },
});
