import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { useContext } from 'react';
import useTheme from '../../assets/theme/useTheme';
import { ALERT_KIND_LOOK } from '../../constants/alerts';
import mostPressing from '../../helpers/mostPressing';
import { joinParts } from '../../helpers/text';
import Banner from './Banner';
import { PushContext } from './PushProvider';

/** Alerts share a banner, and so do the orders that a stop of the plant gives for each area. */
function goTogether(push, other) {
  if (!push.urgent) return !other.urgent;
  const isOfSameStop =
    !push.permitId && !other.permitId && other.urgent && other.createdAt === push.createdAt;
  return other === push || isOfSameStop;
}

const othersIn = (pushes) => pushes.length > 1 && `${pushes.length - 1} more`;

function Alarm({ pushes, dismiss }) {
  const { colours, tones } = useTheme();
  const navigation = useNavigation();
  const push = mostPressing(pushes);
  const together = pushes.filter((other) => goTogether(push, other));
  const paint = push.severity === 'warning' ? tones.warning : { bg: colours.dangerFill, fg: colours.onFill };
  const kind = push.urgent ? 'Urgent' : ALERT_KIND_LOOK[push.kind].label;

  const open = () => {
    dismiss(together);
    if (!push.urgent) navigation.navigate('Tabs', { screen: 'Alerts' }, { pop: true });
    else if (push.permitId) navigation.navigate('Permit', { id: push.permitId });
    else navigation.navigate('Notices');
  };
  return (
    <Banner
      role="alert"
      label="New alert"
      look={{ ...paint, icon: 'warning' }}
      title={joinParts(kind, push.locationName, othersIn(pushes))}
      message={push.message}
      lines={push.urgent ? 5 : 3}
      onOpen={open}
      onDismiss={() => dismiss(together)}
    />
  );
}

function SignatureRequest({ requests, dismiss }) {
  const { tones } = useTheme();
  const navigation = useNavigation();
  const [request] = requests;

  return (
    <Banner
      role="status"
      label="Signature request"
      look={{ ...tones.info, icon: 'create' }}
      title={joinParts(request.task, othersIn(requests))}
      message={request.message}
      lines={2}
      onOpen={() => navigation.navigate('Permit', { id: request.permitId })}
      onDismiss={() => dismiss(requests)}
    />
  );
}

export default function AlertBanner() {
  const { alarms, requests, dismiss } = useContext(PushContext);
  const { name, params } = useRoute();
  if (!useIsFocused()) return null;
  if (alarms.length > 0) return <Alarm pushes={alarms} dismiss={dismiss} />;

  // Someone who is reading a permit in order to sign it isn't called away to another.
  const isReading = name === 'Permit' && requests.some(({ permitId }) => permitId === params.id);
  return requests.length > 0 && !isReading && <SignatureRequest requests={requests} dismiss={dismiss} />;
}
