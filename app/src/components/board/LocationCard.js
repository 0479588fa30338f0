import { pathOf } from '@work-permit/rules';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, space } from '../../assets/theme/metrics';
import useTheme from '../../assets/theme/useTheme';
import { ENDED_LOOK, SEVERITY_LOOK } from '../../constants/alerts';
import { BOARD_STATUS_LOOK } from '../../constants/board';
import { wantedAt } from '../../helpers/board';
import { joinParts, plural } from '../../helpers/text';
import AppText from '../AppText';
import Card from '../Card';
import Icon from '../Icon';
import StatusPill from '../StatusPill';
import WorkSummary, { crewOf, stateOf } from './WorkSummary';

const PERMITS_SHOWN = 3;

/** One line for each title of alert, as the worst of them stands. The sentences are on the location's screen. */
function alertLines(alerts) {
  return [...new Set(alerts.map(({ title }) => title))].map((title) => {
    const alike = alerts.filter((alert) => alert.title === title);
    const look = alike[0].endedAt ? ENDED_LOOK : SEVERITY_LOOK[alike[0].severity];
    return { ...look, text: joinParts(alike.length > 1 ? `${title} (${alike.length})` : title, look.label) };
  });
}

const workLine = (permit) =>
  joinParts(permit.number, stateOf(permit), permit.typeName, permit.companyName, crewOf(permit));

/** A `brief` card has a line for each permit, so that more of a search's matches fit, and are drawn at once. */
function LocationCard({ row, status, brief, onOpen }) {
  const { colours, tones } = useTheme();
  const look = BOARD_STATUS_LOOK[status];
  const alerts = alertLines(row.alerts);
  const shown = wantedAt(row).slice(0, PERMITS_SHOWN);
  // A label of its own keeps screen readers from announcing every tick of the timers.
  const label = [
    row.name,
    row.tag,
    pathOf(row),
    look.label,
    ...alerts.map(({ text }) => text),
    ...shown.flatMap((permit) => [permit.typeName, crewOf(permit)]),
  ];

  return (
    <Card
      title={row.name}
      subtitle={joinParts(row.tag, pathOf(row), row.stopped && status !== 'stopped' && 'Area stopped')}
      right={<StatusPill {...look} />}
      label={label.filter(Boolean).join(', ')}
      onPress={() => onOpen(row.id)}
      style={[styles.card, status === 'alert' && { borderColor: tones.danger.fg }]}
    >
      {/* Keyed by position, so that a card which the list reuses for another row keeps its views. */}
      {alerts.map(({ icon, tone, text }, index) => (
        <View key={index} style={layout.row}>
          <Icon name={icon} tone={tone} size={18} />
          <AppText variant="strong" tone={tone} style={layout.fill}>
            {text}
          </AppText>
        </View>
      ))}
      {shown.map((permit, index) =>
        brief ? (
          <AppText key={index} variant="small">
            {workLine(permit)}
          </AppText>
        ) : (
          <View key={index} style={index > 0 && [styles.divided, { borderColor: colours.border }]}>
            <WorkSummary permit={permit} />
          </View>
        ),
      )}
      {row.permits.length > shown.length && (
        <AppText variant="strong" tone="brand">
          {plural(row.permits.length - shown.length, 'more permit')}
        </AppText>
      )}
      {brief && row.planned && (
        <AppText variant="small" tone="muted">
          {row.planned.map((permit) => joinParts(permit.number, stateOf(permit))).join('\n')}
        </AppText>
      )}
    </Card>
  );
}

export default memo(LocationCard);

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  divided: { borderTopWidth: 1, paddingTop: space.md, marginTop: space.xs },
});
