import { useNavigation } from '@react-navigation/native';
import registers from '../../constants/registers';
import TextField from '../TextField';
import TextLink from '../TextLink';
import TimeField from '../TimeField';
import FieldPair from './FieldPair';
import NamesField from './NamesField';
import RecordChoice from './RecordChoice';

export const NOTHING_HANDED_DOWN = {
  areaAuthorityIds: [],
  hazards: [],
  allowedFrom: null,
  allowedTo: null,
  musterPoint: '',
};

/** What an area or a location hands down to everything inside it. `hints` has a sentence by field name. */
export default function HandedDownFields({ form, hints = {} }) {
  const navigation = useNavigation();
  return (
    <>
      <RecordChoice
        multiple
        clearable
        label="Authorities"
        placeholder="Choose people"
        hint={
          hints.areaAuthorityIds ??
          'They confirm that the place is safe. No permit can be submitted without one.'
        }
        register={registers.people}
        filter={{ role: 'area_authority' }}
        {...form.field('areaAuthorityIds')}
      />
      {form.values.areaAuthorityIds.length === 0 && !hints.areaAuthorityIds && (
        <TextLink
          icon="person-add"
          label="Not listed? Add a person in that role"
          onPress={() => navigation.navigate('AdminUser', { role: 'area_authority' })}
        />
      )}
      <NamesField
        label="Hazards"
        placeholder="Such as noise"
        hint={hints.hazards}
        {...form.field('hazards')}
      />
      <FieldPair>
        <TimeField
          clearable
          label="Allowed from"
          hint={hints.allowedFrom ?? 'Leave both empty to allow any hour.'}
          {...form.field('allowedFrom')}
        />
        <TimeField
          clearable
          label="Allowed to"
          hint="It may be past midnight."
          {...form.field('allowedTo')}
        />
      </FieldPair>
      <TextField
        label="Muster point"
        hint={hints.musterPoint ?? 'Where people gather when the alarm sounds.'}
        {...form.field('musterPoint')}
      />
    </>
  );
}
