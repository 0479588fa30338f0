import { useNavigation } from '@react-navigation/native';
import { hasRole } from '@work-permit/rules';
import useCurrentUser from '../../hooks/session/useCurrentUser';
import Button from '../Button';
import EmptyState from '../EmptyState';
import NextSteps from './NextSteps';

/** The board has no history and names only those who are checked in, so a search can be carried on among all the permits. */
export default function BoardFooter({ view }) {
  const navigation = useNavigation();
  const administrator = hasRole(useCurrentUser(), 'administrator');
  const isEmpty = view.found === 0;
  const searchPermits = () => navigation.navigate('Permits', { q: view.filters.search.trim() });
  return (
    <>
      {view.searching && (
        <Button small kind="plain" icon="document-text" label="Search all permits" onPress={searchPermits} />
      )}
      {isEmpty && (
        <EmptyState
          icon="search"
          tone="neutral"
          title="No location matches"
          message="The board names only people who are checked in. Try other words, or fewer filters."
          action={{ label: 'Show all locations', kind: 'outlined', onPress: view.clear }}
        />
      )}
      {!isEmpty && administrator && <NextSteps />}
    </>
  );
}
