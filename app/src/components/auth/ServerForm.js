import { useState } from 'react';
import serverUrl from '../../helpers/serverUrl';
import Button from '../Button';
import TextField from '../TextField';

const NOT_AN_ADDRESS = 'Enter an address like permits.example.com.';
const NO_ANSWER = 'No plant answered at that address. Check it, and that you are on the plant’s network.';

export default function ServerForm({ address, lookup }) {
  const [typed, setTyped] = useState(address ?? '');
  const [malformed, setMalformed] = useState(false);

  function connect() {
    const url = serverUrl(typed);
    setMalformed(!url);
    if (url) lookup.lookUp(url);
  }

  return (
    <>
      <TextField
        pill
        label="Server address"
        placeholder="permits.example.com"
        hint="Your administrator has this address, or a link that fills it in."
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        value={typed}
        onChange={setTyped}
        onSubmitEditing={connect}
        error={malformed ? NOT_AN_ADDRESS : lookup.error && NO_ANSWER}
      />
      <Button label="Continue" busy={lookup.busy} onPress={connect} />
    </>
  );
}
