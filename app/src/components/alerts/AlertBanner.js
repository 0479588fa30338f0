import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { useContext } from 'react';
import useTheme from '../../assets/theme/useTheme';
import { isOrder } from '../../helpers/mostPressing';
import { joinParts } from '../../helpers/text';
import Alarm, { othersIn } from './Alarm';
import Banner from './Banner';
import { PushContext } from './PushProvider';

function AllClear({ notices, dismiss }) {
  const { tones } = useTheme();
  return (
    <Banner
      role="status"
      label="All-clear"
      look={{ ...tones.success, icon: 'checkmark-circle' }}
      title={joinParts('All-clear', othersIn(notices))}
      message={notices[0].message}
      lines={3}
      onDismiss={() => dismiss(notices)}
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
  const { alarms, allClears, requests, layers, dismiss } = useContext(PushContext);
  const navigation = useNavigation();
  const { name, params } = useRoute();
  if (!useIsFocused()) return null;

  function open({ urgent, permitId }) {
    if (!urgent) navigation.navigate('Tabs', { screen: 'Alerts' }, { pop: true });
    else if (permitId) navigation.navigate('Permit', { id: permitId });
    else navigation.navigate('Notices');
  }
  const isShownAbove = layers.length > 0 && alarms.some(isOrder);
  // The all-clear of one area must not stand beside the order to leave another.
  const isAnyStopped = alarms.some(({ kind }) => kind === 'muster');
  // Someone who is reading a permit in order to sign it isn't called away to another.
  const isReading = name === 'Permit' && requests.some(({ permitId }) => permitId === params.id);
  return (
    <>
      {alarms.length > 0 && !isShownAbove && <Alarm onOpen={open} />}
      {allClears.length > 0 && !isAnyStopped && <AllClear notices={allClears} dismiss={dismiss} />}
      {alarms.length === 0 && requests.length > 0 && !isReading && (
        <SignatureRequest requests={requests} dismiss={dismiss} />
      )}
    </>
  );
}
