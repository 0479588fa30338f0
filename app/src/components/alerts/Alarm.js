import { useContext } from 'react';
import useTheme from '../../assets/theme/useTheme';
import mostPressing, { isOrder } from '../../helpers/mostPressing';
import { joinParts } from '../../helpers/text';
import Banner from './Banner';
import { PushContext } from './PushProvider';

/** Alerts share a banner, and so do the orders that one stop gives for several areas or people. */
function goTogether(push, other) {
  if (!push.urgent) return !other.urgent;
  return other === push || (isOrder(push) && isOrder(other) && other.createdAt === push.createdAt);
}

export const othersIn = (pushes) => pushes.length > 1 && `${pushes.length - 1} more`;

/** The most pressing of the alarms. `onOpen(push)` leads to it, where there is a way. */
export default function Alarm({ onOpen }) {
  const { colours, tones } = useTheme();
  const { alarms, dismiss } = useContext(PushContext);
  const push = mostPressing(alarms);
  const putAway = () => dismiss(alarms.filter((other) => goTogether(push, other)));
  const paint = push.severity === 'warning' ? tones.warning : { bg: colours.dangerFill, fg: colours.onFill };

  function open() {
    putAway();
    onOpen(push);
  }
  return (
    <Banner
      role="alert"
      label="New alert"
      look={{ ...paint, icon: 'warning' }}
      title={joinParts(push.urgent ? 'Urgent' : push.title, push.locationName, othersIn(alarms))}
      message={push.message}
      lines={push.urgent ? 6 : 3}
      onOpen={onOpen && open}
      onDismiss={putAway}
    />
  );
}
