import { qualificationSchema } from '@work-permit/rules';
import FormSection from '../../components/admin/FormSection';
import RecordChoice from '../../components/admin/RecordChoice';
import RecordForm from '../../components/admin/RecordForm';
import DocumentFields from '../../components/documents/DocumentFields';
import DocumentStanding from '../../components/documents/DocumentStanding';
import registers from '../../constants/registers';
import useQualificationKinds from '../../hooks/admin/useQualificationKinds';
import useCurrentUser from '../../hooks/session/useCurrentUser';

const { people, qualifications } = registers;

export default function QualificationFormScreen({ route }) {
  const { userId = null, kind = '' } = route.params ?? {};
  const { external } = useCurrentUser();
  const kinds = useQualificationKinds();
  return (
    <RecordForm
      register={qualifications}
      schema={qualificationSchema}
      blank={{ userId, kind, validUntil: null, fileId: null }}
      {...(external && { saveLabel: 'Submit for review', success: 'Sent for review' })}
    >
      {(form, document) => (
        <>
          <DocumentStanding register={qualifications} document={document} />
          <FormSection>
            <RecordChoice
              label="Person"
              register={people}
              disabled={Boolean(document)}
              {...form.field('userId')}
            />
            <DocumentFields form={form} kinds={kinds} document={document} />
          </FormSection>
        </>
      )}
    </RecordForm>
  );
}
