import { pathOf } from '@work-permit/rules';
import { joinParts } from '../../helpers/text';
import LocationPicker from '../location/LocationPicker';

export default function LocationField({ form, place, fixed }) {
  return (
    <LocationPicker
      label="Location"
      placeholder="Search by name or tag"
      disabled={fixed}
      hint={
        fixed ? 'Work has started, so the location is fixed.' : place && joinParts(place.tag, pathOf(place))
      }
      {...form.field('locationId')}
    />
  );
}
