import { hazardsOf } from '@work-permit/rules';
import emergencyInWords from '../../helpers/emergencyInWords';
import Bullets from '../Bullets';
import Card from '../Card';
import FileLink from '../files/FileLink';
import IconRow from '../IconRow';
import SectionHeading from '../SectionHeading';

/** What can go wrong and what guards against it, with the files that the signers saw. `current` outranks what was signed. */
export default function Safeguards({ content, current }) {
  const { location, type, attachments } = content;
  const { hazards, ...emergency } = current ?? { ...content, ...location, hazards: hazardsOf(content) };
  return (
    <>
      <SectionHeading>Hazards and precautions</SectionHeading>
      <Card role="group" label="Hazards and precautions">
        <IconRow icon="warning" tone="warning" label="Hazards">
          <Bullets items={hazards} />
        </IconRow>
        <IconRow icon="shield-checkmark" tone="success" label="Precautions">
          <Bullets items={content.precautions} />
        </IconRow>
        <IconRow icon="speedometer" tone="info" label="Gas test">
          {content.gasTestRequired ? 'Required before work starts' : 'Not required'}
        </IconRow>
        {type.requiredQualIds.length > 0 && (
          <IconRow icon="ribbon" tone="info" label="Qualifications needed">
            {type.requiredQualIds.join(', ')}
          </IconRow>
        )}
        <IconRow icon="megaphone" tone="danger" label="In an emergency">
          {emergencyInWords(emergency)}
        </IconRow>
      </Card>
      {attachments.length > 0 && (
        <>
          <SectionHeading>Attachments</SectionHeading>
          <Card>
            {attachments.map((file) => (
              <FileLink key={file.id} file={file} />
            ))}
          </Card>
        </>
      )}
    </>
  );
}
