import WallClockInput from './dates/WallClockInput';
import Field from './Field';

export default function DateField({ hint, style, ...input }) {
  return (
    <Field label={input.label} error={input.error} hint={hint} style={style}>
      <WallClockInput mode="date" {...input} />
    </Field>
  );
}
