import { paperSchema } from '@work-permit/rules';
import RecordChoice from '../../components/admin/RecordChoice';
import DocumentForm from '../../components/documents/DocumentForm';
import registers from '../../constants/registers';
import usePlant from '../../hooks/session/usePlant';

export default function PaperFormScreen() {
  return (
    <DocumentForm
      register={registers.papers}
      schema={paperSchema}
      kinds={usePlant().settings.requiredPaperKinds}
      renderHolder={(field) => <RecordChoice label="Company" register={registers.companies} {...field} />}
    />
  );
}
