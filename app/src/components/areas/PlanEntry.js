import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { layout, space } from '../../assets/theme/metrics';
import { permitLook } from '../../constants/permits';
import { joinParts } from '../../helpers/text';
import usePlantTime from '../../hooks/ui/usePlantTime';
import useWide from '../../hooks/ui/useWide';
import AppText from '../AppText';
import Card from '../Card';
import RowText from '../RowText';
import StatusPill from '../StatusPill';
import DayBar from './DayBar';
import DayHours from './DayHours';

const CONFLICT_LOOK = {
  block: { words: 'Cannot run with', tone: 'danger' },
  overridden: { words: 'Allowed alongside', tone: 'warning' },
  warn: { words: 'Conflicts with', tone: 'warning' },
};
const LINE_WIDTH = 400;

function ConflictPills({ conflicts }) {
  if (conflicts.length === 0) return null;
  return (
    <View style={[layout.row, styles.wrapped]}>
      {conflicts.map(({ permitId, number, level, overridden }) => {
        const { tone, words } = CONFLICT_LOOK[overridden ? 'overridden' : level];
        return <StatusPill key={permitId} icon="git-compare" tone={tone} label={`${words} ${number}`} />;
      })}
    </View>
  );
}

/** On a desk the entries are rows, which share these hours. */
export const SharedHours = ({ day }) => useWide() && <DayHours day={day} style={styles.shared} />;

/** One permit on the day's time line. */
export default function PlanEntry({ permit, day, now }) {
  const navigation = useNavigation();
  const time = usePlantTime();
  const wide = useWide();
  const look = permitLook(permit);
  const work = joinParts(permit.typeName, permit.number, permit.companyName);
  const job = permit.description && (
    <AppText variant="small" numberOfLines={2}>
      {permit.description}
    </AppText>
  );
  const span = time.span(permit.plannedStart, permit.plannedEnd);
  const bar = <DayBar permit={permit} tone={look.tone} day={day} now={now} />;
  const open = permit.own ? () => navigation.navigate('Permit', { id: permit.id }) : undefined;

  return wide ? (
    <Card onPress={open} style={styles.row}>
      <View style={layout.row}>
        <RowText
          variant="strong"
          label={joinParts(permit.locationName, permit.locationMark)}
          description={work}
        />
        <View style={styles.line}>
          <View style={layout.row}>
            <RowText variant="small" label={span} />
            <StatusPill {...look} />
          </View>
          {bar}
        </View>
      </View>
      {job}
      <ConflictPills conflicts={permit.conflicts} />
    </Card>
  ) : (
    <Card
      title={permit.locationName}
      subtitle={joinParts(permit.locationMark, work)}
      right={<StatusPill {...look} />}
      onPress={open}
    >
      {job}
      <AppText variant="strong">{span}</AppText>
      {bar}
      <DayHours day={day} />
      <ConflictPills conflicts={permit.conflicts} />
    </Card>
  );
}

const styles = StyleSheet.create({
  wrapped: { flexWrap: 'wrap' },
  row: { paddingVertical: space.sm, paddingHorizontal: space.lg },
  line: { width: LINE_WIDTH, gap: space.xs },
  shared: { width: LINE_WIDTH, alignSelf: 'flex-end', marginRight: space.lg },
});
