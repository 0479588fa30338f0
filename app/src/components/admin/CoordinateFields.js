import { useState } from 'react';
import { formatDistance } from '../../helpers/text';
import useServerAction from '../../hooks/server/useServerAction';
import usePlant from '../../hooks/session/usePlant';
import position from '../../libs/position';
import Button from '../Button';
import Callout from '../Callout';
import TextField from '../TextField';
import FieldPair from './FieldPair';

// Both numbers at once, as a map's "copy coordinates" gives them.
const PAIR = /^\s*(-?\d+\.\d+)[,;\s]+(-?\d+\.\d+)\s*$/;
// A phone's decimal pad has no minus sign.
const SIGNED_NUMBER = { keyboardType: 'numbers-and-punctuation', autoCorrect: false };

export default function CoordinateFields({ form }) {
  const { maxAccuracyM } = usePlant().settings;
  const [accuracy, setAccuracy] = useState(null);
  const reading = useServerAction(position.read, {
    onSuccess: (fix) => {
      form.patch({ lat: fix.lat.toFixed(6), lng: fix.lng.toFixed(6) });
      setAccuracy(fix.accuracy);
    },
  });

  const coordinate = (name) => ({
    ...SIGNED_NUMBER,
    ...form.field(name),
    onChange: (text) => {
      const [, lat, lng] = PAIR.exec(text) ?? [];
      const wasPasted = lat && text.length - String(form.values[name]).length !== 1;
      form.patch(wasPasted ? { lat, lng } : { [name]: text });
      setAccuracy(null);
    },
  });
  const isWeak = accuracy > maxAccuracyM;

  return (
    <>
      <FieldPair least={120}>
        <TextField label="Latitude" placeholder="52.2297" {...coordinate('lat')} />
        <TextField label="Longitude" placeholder="21.0122" {...coordinate('lng')} />
      </FieldPair>
      <Button
        small
        kind="outlined"
        icon="locate"
        label="Use where I stand"
        busy={reading.busy}
        onPress={() => reading.run()}
      />
      {accuracy != null && (
        <Callout tone={isWeak ? 'warning' : 'success'}>
          {`Accurate to ${formatDistance(accuracy)}.${isWeak ? ' That is too rough for check-ins. Try again in the open, or copy the point from a map.' : ''}`}
        </Callout>
      )}
    </>
  );
}
