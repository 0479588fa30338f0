import {
  clashesOf,
  clashInWords,
  failureInWords,
  isWorkable,
  musterInWords,
  whyStopped,
} from '@work-permit/rules';
import { USE_THE_RADIO } from '../../constants/signing';
import { asExpected } from '../../redux/overlay';
import Callout from '../Callout';

function whyNoWork(permit) {
  const { place } = permit;
  if (place.stop)
    return `All work in ${place.area} is stopped. If you are at ${place.name}, go to ${musterInWords(place)}.`;
  if (!isWorkable(permit)) return whyStopped(permit);
  if (permit.failedGasTest) return failureInWords(permit.failedGasTest);
  const [clash] = clashesOf(permit);
  return clash && `This work must not go on while ${clashInWords(clash)}.`;
}

const orderOf = ({ place }, { leftBehind }) =>
  place.stop && !leftBehind
    ? `Stop work and go to ${musterInWords(place)}`
    : 'Stop work, leave and check out';

/** Tells a performer that work may not go on, and tells one who is inside to leave. */
export default function StopNotice({ presence: { permit, myCheckIn, order } }) {
  const why = myCheckIn ? order?.why : whyNoWork(asExpected(permit));
  if (!why) return null;
  const text = permit.stopUnconfirmed ? USE_THE_RADIO : why;
  return myCheckIn ? (
    <Callout tone="danger" title={orderOf(permit, myCheckIn)}>
      {text}
    </Callout>
  ) : (
    <Callout tone="warning" title="No work under this permit now">
      {text}
    </Callout>
  );
}
