import { qualificationSchema } from '@work-permit/rules';
import RecordChoice from '../../components/admin/RecordChoice';
import DocumentForm from '../../components/documents/DocumentForm';
import registers from '../../constants/registers';
import useQualificationKinds from '../../hooks/admin/useQualificationKinds';

export default function QualificationFormScreen() {
  return (
    <DocumentForm
      register={registers.qualifications}
      schema={qualificationSchema}
      kinds={useQualificationKinds()}
      renderHolder={(field) => <RecordChoice label="Person" register={registers.people} {...field} />}
    />
  );
}
