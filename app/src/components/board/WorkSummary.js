import { StyleSheet, View } from 'react-native';
import { space } from '../../assets/theme/metrics';
import { BOARD_STATUS_LOOK } from '../../constants/board';
import { PERMIT_STATE_LOOK, typeIcon } from '../../constants/permits';
import { joinParts, plural } from '../../helpers/text';
import AppText from '../AppText';
import IconRow from '../IconRow';
import WorkProgress from '../WorkProgress';

const NAMES_SHOWN = 4;

function nameWithStanding({ name, unauthorised, mustLeave }) {
  if (unauthorised) return `${name} (not authorised)`;
  return mustLeave ? `${name} (must leave)` : name;
}

export function crewOf({ people, headcount }) {
  if (headcount === 0) return 'Nobody checked in';
  if (people.length === 0) return `${plural(headcount, 'person', 'people')} checked in`;
  const names = people.slice(0, NAMES_SHOWN).map(nameWithStanding);
  return names.join(', ') + (people.length > NAMES_SHOWN ? ` and ${people.length - NAMES_SHOWN} more` : '');
}

export function stateOf({ state, formerVersion }) {
  if (formerVersion) return `Version ${formerVersion}, replaced`;
  return state !== 'active' && PERMIT_STATE_LOOK[state].label;
}

/** One permit of a board row: what the work is, who is doing it and for how long. */
export default function WorkSummary({ permit }) {
  const handedBack = permit.state === 'handback';
  const isAmiss = permit.people.some((person) => person.mustLeave);
  return (
    <View style={styles.work}>
      <IconRow icon={typeIcon(permit.typeIcon)}>
        <AppText>{joinParts(permit.typeName, permit.companyName)}</AppText>
        <AppText variant="small" tone="muted">
          {joinParts(permit.number, stateOf(permit))}
        </AppText>
      </IconRow>
      <IconRow icon="people" tone={isAmiss ? 'danger' : 'info'}>
        {crewOf(permit)}
      </IconRow>
      {handedBack && (
        <IconRow icon="return-down-back" tone="info">
          Work ended. The handback is not signed yet.
        </IconRow>
      )}
      {permit.startedAt && !handedBack && (
        <WorkProgress
          startedAt={permit.startedAt}
          plannedEnd={permit.plannedEnd}
          tone={BOARD_STATUS_LOOK[permit.status].tone}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ work: { gap: space.sm } });
