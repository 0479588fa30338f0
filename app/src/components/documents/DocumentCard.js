import { useNavigation } from '@react-navigation/native';
import { capitalised } from '@work-permit/rules';
import { documentLook } from '../../helpers/documents';
import { formatDate } from '../../helpers/time';
import usePlantToday from '../../hooks/admin/usePlantToday';
import RecordCard from '../admin/RecordCard';
import AppText from '../AppText';

/** A qualification or a company's paper in a list. It opens its form, unless `onPress` is given or null. */
export default function DocumentCard({ register, document, showHolder, onPress }) {
  const navigation = useNavigation();
  const pill = documentLook(document, usePlantToday());
  const kind = capitalised(document.kind);
  const term = document.validUntil ? `until ${formatDate(document.validUntil)}` : 'no expiry';
  const edit = () => navigation.navigate(register.form, { id: document.id });
  return (
    <RecordCard
      icon={register.icon}
      tone={pill.tone}
      title={showHolder ? document.holderName : kind}
      subtitle={showHolder ? `${kind}, ${term}` : capitalised(term)}
      pill={pill}
      onPress={onPress === undefined ? edit : onPress}
    >
      {document.returnReason ? (
        <AppText variant="small" tone="danger">
          {document.reviewedByName}: {document.returnReason}
        </AppText>
      ) : null}
    </RecordCard>
  );
}
