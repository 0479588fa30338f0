import { useNavigation } from '@react-navigation/native';
import { hasRole } from '@work-permit/rules';
import { joinParts } from '../../helpers/text';
import useSoleAuthority from '../../hooks/admin/useSoleAuthority';
import Callout from '../Callout';
import Card from '../Card';
import ShortList from '../ShortList';
import TextLink from '../TextLink';

/** What was left without an authority when this person was deactivated or lost the role. */
export default function StrandedPermits({ person }) {
  const navigation = useNavigation();
  const canSign = person.active && hasRole(person, 'area_authority');
  const { places, permits } = useSoleAuthority(canSign ? null : person.id);
  if (!places) return null;
  return (
    <>
      <Callout
        tone="danger"
        title={`No authority is left at ${places}`}
        action={{ label: 'Open Locations', onPress: () => navigation.navigate('AdminLocations') }}
      >
        No permit there can be approved or handed back until you name another.
      </Callout>
      {permits.length > 0 && (
        <Card title="Stranded permits">
          <ShortList items={permits} first={5} noun="permits">
            {({ id, number, locationName }) => (
              <TextLink
                key={id}
                icon="document-text"
                label={joinParts(number, locationName)}
                onPress={() => navigation.navigate('Permit', { id })}
              />
            )}
          </ShortList>
        </Card>
      )}
    </>
  );
}
