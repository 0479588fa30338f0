import { hasRole, OVERSEER_ROLES, searchKey } from '@work-permit/rules';
import { useState } from 'react';
import { View } from 'react-native';
import muster from '../../api/muster';
import { layout, space } from '../../assets/theme/metrics';
import RollAreaChoice from '../../components/areas/RollAreaChoice';
import RollEntry from '../../components/areas/RollEntry';
import RollSummary from '../../components/areas/RollSummary';
import Button from '../../components/Button';
import Chip from '../../components/Chip';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import SearchBox from '../../components/SearchBox';
import SectionHeading from '../../components/SectionHeading';
import { joinParts } from '../../helpers/text';
import useRollCall from '../../hooks/areas/useRollCall';
import useServerAction from '../../hooks/server/useServerAction';
import useCurrentUser from '../../hooks/session/useCurrentUser';
import useBoard from '../../hooks/sync/useBoard';
import useDebounced from '../../hooks/ui/useDebounced';
import useDialogs from '../../hooks/ui/useDialogs';

const TICKING_PAUSE_MS = 3_000;

const NOBODY_IN = {
  icon: 'people',
  tone: 'neutral',
  title: 'Nobody is checked in',
  message: 'Everyone who checks in is listed here, ready to be counted.',
};
const NOBODY_FOUND = {
  icon: 'search',
  tone: 'neutral',
  title: 'Nobody matches',
  message: 'Clear the search and the filter to see everyone.',
};

const wordsOf = ({ name, companyName, locationName, locationMark, area, musterPoint }) =>
  searchKey(joinParts(name, companyName, locationName, locationMark, area, musterPoint));

/** Puts a heading before each run of people from one company in one area. */
function withHeadings(people) {
  const groupOf = (person) => person && joinParts(person.area, person.companyName);
  return people.flatMap((person, index) => {
    const heading = groupOf(person);
    return heading === groupOf(people[index - 1]) ? person : [{ id: heading, heading }, person];
  });
}

export default function RollCallScreen({ navigation, route }) {
  const areaId = route.params?.areaId;
  const user = useCurrentUser();
  const roll = useRollCall(areaId);
  const { loaded } = useBoard();
  const { confirm } = useDialogs();
  const restarting = useServerAction(muster.restart, { success: 'The ticks are cleared' });
  const [search, setSearch] = useState('');
  const [onlyMissing, setOnlyMissing] = useState(false);

  // A row that has been ticked stays in its place until the ticking pauses, so that no other slides under the finger.
  const countedIds = roll.people
    .filter(({ counted }) => counted)
    .map(({ id }) => id)
    .join();
  const settledIds = new Set(useDebounced(countedIds, TICKING_PAUSE_MS).split(','));
  const wanted = searchKey(search);
  const shown = roll.people.filter(
    (person) =>
      !(onlyMissing && person.counted && settledIds.has(person.id)) &&
      (!wanted || wordsOf(person).includes(wanted)),
  );
  const canRestart = hasRole(user, ...OVERSEER_ROLES) && roll.people.some((person) => person.countedAt);

  async function restart() {
    const question = {
      title: 'Start the count again?',
      message: 'The ticks on this list are cleared on every device.',
      confirmLabel: 'Clear ticks',
      danger: true,
    };
    if (await confirm(question)) restarting.run(areaId);
  }

  const header = (
    <>
      <RollSummary roll={roll} />
      <View style={layout.row}>
        <SearchBox placeholder="Search" value={search} onChange={setSearch} style={layout.fill} />
        <Chip label="Not counted" selected={onlyMissing} onPress={() => setOnlyMissing(!onlyMissing)} />
      </View>
    </>
  );
  return (
    <Screen
      title={areaId ? 'Area roll call' : 'Roll call'}
      actions={
        <RollAreaChoice
          areas={roll.areas}
          areaId={areaId}
          onChange={(id) => navigation.setParams({ areaId: id })}
        />
      }
    >
      <PagedList
        list={{ items: withHeadings(shown), loading: !loaded, refresh: roll.refresh }}
        gap={space.sm}
        header={header}
        renderItem={(item) =>
          item.heading ? (
            <SectionHeading>{item.heading}</SectionHeading>
          ) : (
            <RollEntry person={item} onTick={user.external ? undefined : roll.tick} />
          )
        }
        empty={roll.people.length > 0 ? NOBODY_FOUND : NOBODY_IN}
        footer={
          canRestart && (
            <Button
              small
              kind="plain"
              icon="refresh"
              label="Start the count again"
              busy={restarting.busy}
              onPress={restart}
            />
          )
        }
      />
    </Screen>
  );
}
