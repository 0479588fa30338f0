import DateField from '../DateField';
import Field from '../Field';
import SwitchRow from '../SwitchRow';

/** A document's last day. Null is the choice that it never expires, so a date that is empty stays ''. */
export default function ExpiryField({ value, onChange, error }) {
  const neverExpires = value === null;
  return (
    <>
      {!neverExpires && (
        <DateField
          label="Valid until"
          hint="It counts through the whole of that day."
          value={value || null}
          onChange={(date) => onChange(date ?? '')}
          error={error}
        />
      )}
      <Field error={neverExpires ? error : undefined}>
        <SwitchRow
          label="Never expires"
          value={neverExpires}
          onChange={(never) => onChange(never ? null : '')}
        />
      </Field>
    </>
  );
}
