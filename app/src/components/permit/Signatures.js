import { STEP_LOOK } from '../../constants/permits';
import { QUEUED, SIGNING_METHODS } from '../../constants/signing';
import { formatDistance, joinParts, plural } from '../../helpers/text';
import usePlantTime from '../../hooks/ui/usePlantTime';
import useWide from '../../hooks/ui/useWide';
import SectionHeading from '../SectionHeading';
import SignaturePicture from '../SignaturePicture';
import Timeline from './Timeline';

const PICTURE_SIZE = { phone: { width: 76, height: 40 }, desk: { width: 132, height: 48 } };

function signedRow(signature, time, size) {
  const { id, step, name, forName, at, declared, distanceM } = signature;
  const row = { id, title: joinParts(STEP_LOOK[step].done, forName), note: declared.note };
  // The server marks a signature that reached it late as queued too, but then it has a method.
  if (!signature.method) {
    return { ...row, icon: 'hourglass', tone: 'warning', lines: [joinParts(time.recent(at), QUEUED)] };
  }
  const { conflicts = [], confirmedOut = [] } = declared;
  return {
    ...row,
    icon: 'checkmark-circle',
    tone: 'success',
    lines: [
      joinParts(
        time.recent(at),
        distanceM == null ? 'no position' : `${formatDistance(distanceM)} from the location`,
      ),
      joinParts(SIGNING_METHODS[signature.method].name, signature.queued && 'signed offline'),
      signature.userId !== signature.forUserId && `Witnessed by ${name}`,
      conflicts.length > 0 && `Considered ${plural(conflicts.length, 'conflicting permit')}`,
      confirmedOut.length > 0 && `Confirmed that ${plural(confirmedOut.length, 'person', 'people')} left`,
    ],
    right: <SignaturePicture picture={signature.picture} label={`Signature of ${forName}`} {...size} />,
  };
}

const awaitedRow = ({ step, isMine, text }) => ({
  id: step,
  icon: isMine ? 'radio-button-on' : 'ellipse-outline',
  tone: isMine ? 'brand' : 'muted',
  title: STEP_LOOK[step].label,
  lines: [text],
});

/** The signatures given, in order, and then the `awaited` steps. */
export default function Signatures({ signatures, awaited = [] }) {
  const time = usePlantTime();
  const size = PICTURE_SIZE[useWide() ? 'desk' : 'phone'];
  const rows = [
    ...signatures.map((signature) => signedRow(signature, time, size)),
    ...awaited.map(awaitedRow),
  ];
  if (rows.length === 0) return null;
  return (
    <>
      <SectionHeading>Signatures</SectionHeading>
      <Timeline label="Signatures" rows={rows} />
    </>
  );
}
