import { useNavigation } from '@react-navigation/native';
import { EXPIRY_NOTICE_DAYS } from '@work-permit/rules';
import registers from '../../constants/registers';
import DocumentCard from '../documents/DocumentCard';
import CountedSection from './CountedSection';

/** What runs out soon. For those who `canRenew`, a row opens the form of its renewal. */
export default function ExpiringDocuments({ documents, canRenew }) {
  const navigation = useNavigation();
  const renew = ({ table, holderId, kind }) =>
    navigation.navigate(registers[table].form, { [registers[table].holder]: holderId, kind });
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
          onPress={canRenew ? () => renew(document) : null}
        />
      )}
    />
  );
}
