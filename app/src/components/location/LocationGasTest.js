import { gasTesterRefusal } from '@work-permit/rules';
import { useState } from 'react';
import useCurrentUser from '../../hooks/session/useCurrentUser';
import Button from '../Button';
import GasTestSheet from '../permit/GasTestSheet';

export default function LocationGasTest({ place }) {
  const user = useCurrentUser();
  const [testing, setTesting] = useState(false);
  if (gasTesterRefusal(user, place)) return null;
  return (
    <>
      <Button
        small
        kind="outlined"
        icon="speedometer"
        label="Record a gas test here"
        onPress={() => setTesting(true)}
      />
      {testing && <GasTestSheet place={place} onClose={() => setTesting(false)} />}
    </>
  );
}
