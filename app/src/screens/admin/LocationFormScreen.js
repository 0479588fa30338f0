import { FENCE_M, inWords, locationSchema } from '@work-permit/rules';
import everyPage from '../../api/everyPage';
import CoordinateFields from '../../components/admin/CoordinateFields';
import FieldPair from '../../components/admin/FieldPair';
import FormSection from '../../components/FormSection';
import HandedDownFields, { NOTHING_HANDED_DOWN } from '../../components/admin/HandedDownFields';
import NumberField from '../../components/admin/NumberField';
import RecordForm from '../../components/admin/RecordForm';
import SuggestingField from '../../components/admin/SuggestingField';
import LocationLabel from '../../components/imports/LocationLabel';
import LocationPicker from '../../components/location/LocationPicker';
import TextField from '../../components/TextField';
import registers from '../../constants/registers';
import { withNumbers } from '../../helpers/records';
import useServerQuery from '../../hooks/server/useServerQuery';

const { areas, locations } = registers;

const BLANK = {
  name: '',
  area: '',
  tag: '',
  parentId: null,
  lat: '',
  lng: '',
  radiusM: '',
  maxPersons: '',
  connectedIds: [],
  ...NOTHING_HANDED_DOWN,
};

/** A sentence for each field that the stored location takes from its area or from a location above it. */
function inheritedHints({ id, place, authorities }) {
  const isFromAbove = (source) => source && source.id !== id;
  const added = (entries, nameOf) => {
    const names = entries.filter(({ source }) => isFromAbove(source)).map(({ value }) => nameOf(value));
    return names.length > 0 ? `Already handed down: ${inWords(names)}.` : undefined;
  };
  const unlessSet = (source, text) =>
    isFromAbove(source) ? `If empty, as in ${source.name}: ${text}.` : undefined;
  const { sources } = place;
  return {
    hazards: added(sources.hazards, (hazard) => hazard),
    areaAuthorityIds: added(
      sources.areaAuthorityIds,
      (userId) => authorities.find((person) => person.id === userId).name,
    ),
    allowedFrom: unlessSet(sources.allowedHours, `${place.allowedFrom} – ${place.allowedTo}`),
    musterPoint: unlessSet(sources.musterPoint, place.musterPoint),
  };
}

function LocationFields({ form, location }) {
  const knownAreas = useServerQuery('all areas', () => everyPage(areas.api.list)).data ?? [];
  const others = { except: location?.id, clearable: true };
  const moveInside = (parentId, option) =>
    form.patch({ parentId, ...(option && { area: option.record.area }) });

  return (
    <>
      <FormSection title="The place">
        <TextField label="Name" placeholder="Such as Diesel tank" {...form.field('name')} />
        <SuggestingField
          label="Area"
          hint="The part of the plant that it lies in. A new name makes a new area."
          suggestions={knownAreas.map(({ name }) => name)}
          {...form.field('area')}
        />
        <FieldPair>
          <TextField
            label="Tag"
            hint="Optional, such as TK-101."
            autoCapitalize="characters"
            {...form.field('tag')}
          />
          <LocationPicker
            label="Lies inside"
            placeholder="No other location"
            {...others}
            {...form.field('parentId')}
            onChange={moveInside}
          />
        </FieldPair>
      </FormSection>
      <FormSection title="Position" subtitle="Check-ins are measured from this point.">
        <CoordinateFields form={form} />
        <NumberField
          label="Check-in radius"
          unit="m"
          placeholder={String(FENCE_M)}
          hint={`Optional, and at most ${FENCE_M} m.`}
          {...form.field('radiusM')}
        />
      </FormSection>
      <FormSection title="Rules" subtitle="They also hold for the locations inside this one.">
        <HandedDownFields form={form} hints={location ? inheritedHints(location) : undefined} />
        <NumberField
          label="Maximum people"
          placeholder="No limit"
          hint="One more is let in, and raises an alert."
          {...form.field('maxPersons')}
        />
      </FormSection>
      <FormSection>
        <LocationPicker
          multiple
          label="Connected locations"
          placeholder="None"
          hint="Joined by a pipe, duct or drain, so that work there can conflict with work here."
          {...others}
          {...form.field('connectedIds')}
        />
      </FormSection>
      {location && !location.archived && <LocationLabel location={location} />}
    </>
  );
}

export default function LocationFormScreen() {
  return (
    <RecordForm
      register={locations}
      schema={locationSchema}
      blank={BLANK}
      toInput={withNumbers('lat', 'lng', 'radiusM', 'maxPersons')}
    >
      {(form, location) => <LocationFields form={form} location={location} />}
    </RecordForm>
  );
}
