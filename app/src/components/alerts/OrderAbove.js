import { useContext, useEffect, useId } from 'react';
import { View } from 'react-native';
import { isOrder } from '../../helpers/mostPressing';
import Alarm from './Alarm';
import { PushContext } from './PushProvider';

/** A sheet or a dialog covers the screen's banner, so the topmost one shows an order to get out itself. */
export default function OrderAbove({ style }) {
  const id = useId();
  const { alarms, layers, setLayers } = useContext(PushContext);
  useEffect(() => {
    setLayers?.((open) => [...open, id]);
    return () => setLayers?.((open) => open.filter((other) => other !== id));
  }, [id, setLayers]);

  if (layers.at(-1) !== id || !alarms.some(isOrder)) return null;
  return (
    <View style={style}>
      <Alarm />
    </View>
  );
}
