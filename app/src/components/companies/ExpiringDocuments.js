import { useNavigation } from '@react-navigation/native';
import { EXPIRY_NOTICE_DAYS } from '@work-permit/rules';
import registers from '../../constants/registers';
import useCurrentUser from '../../hooks/session/useCurrentUser';
import DocumentCard from '../documents/DocumentCard';
import CountedSection from './CountedSection';

/** What runs out soon. For those who `canRenew`, a row opens the form of its renewal. Only the plant renews a contract. */
export default function ExpiringDocuments({ documents, canRenew }) {
  const navigation = useNavigation();
  const { external } = useCurrentUser();
  function renewalOf({ table, holderId, kind }) {
    const { form, holder } = registers[table];
    if (!canRenew || (!holder && external)) return null;
    return () => navigation.navigate(form, holder ? { [holder]: holderId, kind } : { id: holderId });
  }
  return (
    <CountedSection
      title="To renew"
      items={documents}
      empty={`Nothing runs out in the next ${EXPIRY_NOTICE_DAYS} days.`}
      renderItem={(document) => (
        <DocumentCard
          key={document.id}
          showHolder
          register={registers[document.table]}
          document={document}
          onPress={renewalOf(document)}
        />
      )}
    />
  );
}
