import WallClockInput from './dates/WallClockInput';
import Field from './Field';

export default function TimeField({ hint, style, ...input }) {
  return (
    <Field label={input.label} error={input.error} hint={hint} style={style}>
      <WallClockInput mode="time" {...input} />
    </Field>
  );
}
