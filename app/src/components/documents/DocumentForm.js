import { useRoute } from '@react-navigation/native';
import { formatDate } from '../../helpers/time';
import useCurrentUser from '../../hooks/session/useCurrentUser';
import FormSection from '../FormSection';
import RecordForm from '../admin/RecordForm';
import SuggestingField from '../admin/SuggestingField';
import DocumentStanding from './DocumentStanding';
import ExpiryField from './ExpiryField';
import ScanField from './ScanField';

// Only a change sends a document to review again.
const SUBMITTING = { needsEdit: true, saveLabel: 'Submit for review', success: 'Sent for review' };
// The plant's own change verifies the whole document.
const VERIFYING = { judges: true };

const wordsFor = (name, { validUntil }) =>
  name === 'validUntil' ? (validUntil ? formatDate(validUntil) : 'Never expires') : undefined;

/** The form of a qualification or a company's paper. The route's params may name its holder and its kind. */
export default function DocumentForm({ register, schema, kinds, renderHolder }) {
  const { holder } = register;
  const { id, [holder]: holderId = null, kind = '' } = useRoute().params ?? {};
  const { external } = useCurrentUser();
  return (
    <RecordForm
      register={register}
      schema={schema}
      wordsFor={wordsFor}
      blank={{ [holder]: holderId, kind, validUntil: id ? null : '', fileId: null }}
      {...(external ? SUBMITTING : VERIFYING)}
    >
      {(form, document) => (
        <>
          <DocumentStanding register={register} document={document} />
          <FormSection>
            {renderHolder({ ...form.field(holder), disabled: Boolean(document ?? holderId) })}
            <SuggestingField
              label="Kind"
              autoCapitalize="none"
              hint={external ? 'Use the plant’s own name for it.' : 'Pick one, or type a new kind.'}
              suggestions={kinds}
              {...form.field('kind')}
            />
            <ExpiryField {...form.field('validUntil')} />
            <ScanField form={form} />
          </FormSection>
        </>
      )}
    </RecordForm>
  );
}
