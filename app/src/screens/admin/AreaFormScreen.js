import { areaSchema } from '@work-permit/rules';
import FormSection from '../../components/FormSection';
import HandedDownFields, { NOTHING_HANDED_DOWN } from '../../components/admin/HandedDownFields';
import RecordForm from '../../components/admin/RecordForm';
import AreaDownloads from '../../components/imports/AreaDownloads';
import TextField from '../../components/TextField';
import registers from '../../constants/registers';

export default function AreaFormScreen() {
  return (
    <RecordForm register={registers.areas} schema={areaSchema} blank={{ name: '', ...NOTHING_HANDED_DOWN }}>
      {(form, area) => (
        <>
          <FormSection>
            <TextField label="Name" {...form.field('name')} />
          </FormSection>
          <FormSection
            title="Handed down to its locations"
            subtitle="A location adds its own authorities and hazards, and may set other hours or another muster point."
          >
            <HandedDownFields form={form} />
          </FormSection>
          <AreaDownloads area={area} />
        </>
      )}
    </RecordForm>
  );
}
