import SwitchRow from '../SwitchRow';
import FormSection from '../FormSection';
import TickList from './TickList';

export default function SafetyFields({ form, facts: { type, place } }) {
  const gasTest = form.field('gasTestRequired');
  return (
    <FormSection title="Hazards and precautions">
      <TickList
        label="Hazards"
        noun="hazard"
        ofLocation={place?.hazards}
        suggestions={type?.usualHazards ?? []}
        field={form.field('hazards')}
        other={form.field('otherHazard')}
      />
      <TickList
        label="Precautions"
        noun="precaution"
        suggestions={[...(type?.usualPrecautions ?? []), ...(form.values.offeredPrecautions ?? [])]}
        field={form.field('precautions')}
        other={form.field('otherPrecaution')}
      />
      <SwitchRow
        label="Gas test required"
        description={
          type?.gasTestRequired
            ? `${type.name} always needs one`
            : 'Nobody can check in until a test has passed'
        }
        value={gasTest.value || type?.gasTestRequired}
        disabled={type?.gasTestRequired}
        onChange={gasTest.onChange}
      />
    </FormSection>
  );
}
