import { distanceM, pathOf } from '@work-permit/rules';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { layout, space } from '../../assets/theme/metrics';
import { byName, ledBy, matchingRows, rowTagged } from '../../helpers/board';
import { withHeld } from '../../helpers/choices';
import { formatDistance, joinParts } from '../../helpers/text';
import useBoard from '../../hooks/sync/useBoard';
import useRemembered from '../../hooks/ui/useRemembered';
import useWide from '../../hooks/ui/useWide';
import { locate } from '../../redux/locate';
import AppText from '../AppText';
import Chip from '../Chip';
import ChoiceList from '../choices/ChoiceList';
import SearchBox from '../SearchBox';

const MOST_RECENT = 5;
const PAGE = 50;
const NONE = [];

const nearestFirst = (rows, here) =>
  rows
    .map((row) => ({ row, metres: distanceM(here, row) }))
    .sort((a, b) => a.metres - b.metres)
    .map(({ row }) => row);

const recentFirst = (rows, recentIds) => [
  ...recentIds.flatMap((id) => rows.find((row) => row.id === id) ?? []),
  ...byName(rows.filter((row) => !recentIds.includes(row.id))),
];

export default function LocationChoices({ except, held, onPick, ...choice }) {
  const dispatch = useDispatch();
  const wide = useWide();
  const { rows } = useBoard();
  const [recentIds, remember] = useRemembered('recent locations', NONE);
  const [search, setSearch] = useState('');
  const [shown, setShown] = useState(PAGE);
  const [{ here, note }, setFix] = useState({});
  // The list must not move under the finger when a poll lands or a pick joins the recent ones.
  const [offered] = useState(() => rows.filter((row) => row.id !== except));
  const [pinnedIds, pin] = useState(null);
  const firstIds = pinnedIds ?? recentIds;

  const found = useMemo(() => {
    const matches = matchingRows(offered, { search });
    const sorted = here ? nearestFirst(matches, here) : recentFirst(matches, firstIds);
    return ledBy(rowTagged(matches, search), sorted);
  }, [offered, search, here, firstIds]);

  const toOption = (row) => ({
    value: row.id,
    label: row.name,
    description: joinParts(
      here ? formatDistance(distanceM(here, row)) : firstIds.includes(row.id) && 'Recent',
      row.tag,
      pathOf(row),
    ),
    record: row,
  });
  const pick = (option) => {
    pin(firstIds);
    remember([option.value, ...recentIds.filter((id) => id !== option.value)].slice(0, MOST_RECENT));
    onPick(option);
  };
  const findNearest = () => {
    setFix({ note: 'Reading your position…' });
    dispatch(locate(found[0] ?? offered[0])).then(
      (fix) => setFix({ here: fix }),
      (fault) => setFix({ note: fault.message }),
    );
  };

  return (
    <>
      <View style={styles.head}>
        <View style={layout.row}>
          <SearchBox value={search} onChange={setSearch} autoFocus={wide} style={layout.fill} />
          {offered.length > 0 && (
            <Chip
              icon="navigate"
              label="Nearest"
              selected={Boolean(here)}
              onPress={here ? () => setFix({}) : findNearest}
            />
          )}
        </View>
        {note && (
          <AppText role="status" variant="small" tone="muted">
            {note}
          </AppText>
        )}
      </View>
      <ChoiceList
        {...choice}
        key={Boolean(here)}
        options={withHeld(found.slice(0, shown).map(toOption), search ? NONE : held)}
        onPick={pick}
        onEndReached={() => shown < found.length && setShown(shown + PAGE)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  head: { paddingHorizontal: space.lg, paddingVertical: space.xs, gap: space.sm },
});
