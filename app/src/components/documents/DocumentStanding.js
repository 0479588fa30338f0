import { useNavigation } from '@react-navigation/native';
import { counts } from '@work-permit/rules';
import useCurrentUser from '../../hooks/session/useCurrentUser';
import usePlantTime from '../../hooks/ui/usePlantTime';
import Callout from '../Callout';

/** Where a document stands in review, and what saving its form will do. */
export default function DocumentStanding({ register, document }) {
  const navigation = useNavigation();
  const { external } = useCurrentUser();
  const time = usePlantTime();

  if (!document) {
    return (
      external && <Callout>It counts once the plant has verified it. A photo or PDF speeds that up.</Callout>
    );
  }
  if (document.archived) return null;
  const { kind, reviewedByName, reviewedAt } = document;

  if (document.status === 'returned') {
    return (
      <Callout tone="danger" icon="arrow-undo" title={`Sent back by ${reviewedByName}`}>
        {document.returnReason}
        {external && '\nPut it right below, and submit it again.'}
      </Callout>
    );
  }
  if (!counts(document)) {
    return (
      <Callout icon="time" title="In review">
        {external
          ? 'It counts once the plant has verified it.'
          : 'Saving a change here verifies it in your name.'}
      </Callout>
    );
  }
  const renewal = {
    label: 'Submit a renewal',
    onPress: () => navigation.replace(register.form, { [register.holder]: document[register.holder], kind }),
  };
  return (
    <Callout
      tone="success"
      title={`Verified by ${reviewedByName} · ${time.day(reviewedAt)}`}
      action={external ? renewal : undefined}
    >
      {external &&
        'A change here stops it counting until it is verified again. A renewal leaves it in force.'}
    </Callout>
  );
}
