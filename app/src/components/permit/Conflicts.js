import { useNavigation } from '@react-navigation/native';
import { forbidsBoth, hasRole } from '@work-permit/rules';
import permits from '../../api/permits';
import conflictFacts from '../../helpers/conflictFacts';
import { joinParts } from '../../helpers/text';
import { toastSuccess } from '../../helpers/toast';
import useCurrentUser from '../../hooks/session/useCurrentUser';
import useDialogs from '../../hooks/ui/useDialogs';
import usePlantTime from '../../hooks/ui/usePlantTime';
import AppText from '../AppText';
import Callout from '../Callout';
import LinkRow from '../LinkRow';
import TextLink from '../TextLink';

function consequenceOf({ level, override }, time) {
  if (level === 'warn') return 'The area authority must consider both before signing.';
  if (!override)
    return 'Neither can go on while the other is active or has people inside, unless a safety officer overrides this.';
  const allowed = `Allowed together by ${override.byName ?? 'a safety officer'}`;
  return joinParts(allowed, time.recent(override.at), override.reason);
}

function Conflict({ conflict, permitId }) {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const time = usePlantTime();
  const { askReason } = useDialogs();
  const { number } = conflict;
  const blocks = forbidsBoth(conflict);
  const tone = blocks ? 'danger' : 'warning';

  async function askToOverride() {
    const allowed = await askReason({
      title: `Allow this work alongside ${number}?`,
      message: 'The override is recorded in your name, and covers these versions of the two permits.',
      label: 'Why it is safe',
      confirmLabel: 'Record override',
      danger: true,
      onSubmit: (reason) =>
        permits.overrideConflict(permitId, {
          permitId: conflict.permitId,
          version: conflict.ownVersion,
          otherVersion: conflict.version,
          reason,
        }),
    });
    if (allowed) toastSuccess('Override recorded');
  }

  return (
    <Callout tone={tone} icon="git-compare" title={`${conflict.typeName} ${conflict.nearness}`}>
      <AppText variant="small" tone={tone}>
        {conflictFacts(conflict, time)}
      </AppText>
      <AppText variant="small" tone={tone}>
        {consequenceOf(conflict, time)}
      </AppText>
      {permitId && conflict.own && (
        <LinkRow>
          <TextLink
            tone={tone}
            icon="document-text"
            label={`Open ${number}`}
            onPress={() => navigation.push('Permit', { id: conflict.permitId })}
          />
          {blocks && conflict.areSubmitted && hasRole(user, 'safety_officer') && (
            <TextLink tone={tone} icon="shield-checkmark" label="Override" onPress={askToOverride} />
          )}
        </LinkRow>
      )}
    </Callout>
  );
}

/** Other work that is too close. With `permitId`, each can be opened, and overridden by a safety officer. */
export default function Conflicts({ conflicts, permitId }) {
  return conflicts.map((conflict) => (
    <Conflict key={conflict.permitId} conflict={conflict} permitId={permitId} />
  ));
}
