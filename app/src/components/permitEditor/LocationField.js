import locations from '../../api/locations';
import { joinParts } from '../../helpers/text';
import ChoiceField from '../ChoiceField';

const LOCATIONS = {
  key: 'locations',
  fetchPage: locations.list,
  toOption: ({ id, name, tag, area }) => ({ value: id, label: name, description: joinParts(tag, area) }),
};

export default function LocationField({ form, place, fixed }) {
  return (
    <ChoiceField
      label="Location"
      placeholder="Search by name or tag"
      source={LOCATIONS}
      known={place ? [LOCATIONS.toOption(place)] : form.known}
      disabled={fixed}
      hint={fixed ? 'Work has started, so the location is fixed.' : place && joinParts(place.tag, place.area)}
      {...form.field('locationId')}
      onChange={(locationId, option) => form.pick({ locationId }, option)}
    />
  );
}
