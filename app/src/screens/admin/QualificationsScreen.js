import { addDays, EXPIRY_NOTICE_DAYS } from '@work-permit/rules';
import RecordList from '../../components/admin/RecordList';
import DocumentCard from '../../components/documents/DocumentCard';
import registers from '../../constants/registers';
import usePlantToday from '../../hooks/admin/usePlantToday';

const { qualifications } = registers;

export default function QualificationsScreen() {
  const expiring = {
    key: 'expiring',
    label: 'Expiring',
    params: {
      status: 'verified',
      renewed: false,
      validUntilBefore: addDays(usePlantToday(), EXPIRY_NOTICE_DAYS + 1),
    },
    empty: {
      tone: 'success',
      title: 'Nothing to renew',
      message: `Nothing runs out in the next ${EXPIRY_NOTICE_DAYS} days.`,
    },
  };
  return (
    <RecordList
      register={qualifications}
      title="Qualifications"
      searchLabel="Search by person or kind"
      tabs={[expiring]}
      emptyMessage="Record what each performer holds, and until when."
      renderItem={(document) => <DocumentCard showHolder register={qualifications} document={document} />}
    />
  );
}
