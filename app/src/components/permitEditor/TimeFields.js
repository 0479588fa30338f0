import { durationRefusal, HOUR, isWithinHours, toMs } from '@work-permit/rules';
import { useState } from 'react';
import { hoursAfter, movedTo, plannedHours, quickHours, startingNow } from '../../helpers/permitDraft';
import { formatDuration } from '../../helpers/time';
import usePlant from '../../hooks/session/usePlant';
import useNow from '../../hooks/sync/useNow';
import Callout from '../Callout';
import ChipGroup from '../ChipGroup';
import DateTimeField from '../DateTimeField';
import FormSection from '../FormSection';

export default function TimeFields({ form, facts: { type, place } }) {
  const { utcOffsets } = usePlant();
  const now = useNow(30_000);
  const { values, errors } = form;
  const { plannedStart, plannedEnd } = values;
  const hours = plannedHours(values);
  // The start is empty for a moment while it is retyped, and the duration must outlast that.
  const [lastHours, setLastHours] = useState(hours);
  if (hours !== null && hours !== lastHours) setLastHours(hours);

  const moveTo = (start) => form.patch(movedTo(start, lastHours));
  const tooLong = type && hours !== null && durationRefusal(values, type);
  const outsideHours = place && plannedStart && !isWithinHours(place, plannedStart, utcOffsets);

  return (
    <FormSection title="When, in plant time">
      <DateTimeField label="Planned start" {...form.field('plannedStart')} onChange={moveTo} />
      <ChipGroup
        label="Duration"
        options={quickHours(type).map((value) => ({ value, label: formatDuration(value * HOUR) }))}
        value={hours}
        onChange={(chosen) => plannedStart && form.set('plannedEnd', hoursAfter(plannedStart, chosen))}
      />
      <DateTimeField
        label="Planned end"
        {...form.field('plannedEnd')}
        error={errors.plannedEnd ?? tooLong?.message}
      />
      {plannedEnd && toMs(plannedEnd) <= now && (
        <Callout
          tone="warning"
          icon="hourglass"
          action={{ label: 'Start now instead', onPress: () => moveTo(startingNow(now)) }}
        >
          These times have passed, so the permit cannot be submitted.
        </Callout>
      )}
      {outsideHours && (
        <Callout tone="warning" icon="moon">
          {`Work at ${place.name} is allowed only from ${place.allowedFrom} to ${place.allowedTo}. Nobody can check in at this start time.`}
        </Callout>
      )}
    </FormSection>
  );
}
