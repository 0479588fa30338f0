import { hazardsOf } from '@work-permit/rules';
import Bullets from '../Bullets';
import Card from '../Card';
import FileLink from '../files/FileLink';
import IconRow from '../IconRow';
import SectionHeading from '../SectionHeading';

/** What can go wrong and what guards against it, with the files that the signers saw. */
export default function Safeguards({ content }) {
  const { location, type, attachments } = content;
  return (
    <>
      <SectionHeading>Hazards and precautions</SectionHeading>
      <Card role="group" label="Hazards and precautions">
        <IconRow icon="warning" tone="warning" label="Hazards">
          <Bullets items={hazardsOf(content)} />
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
          {[content.emergencyInstructions, location.musterPoint && `Muster point: ${location.musterPoint}`]
            .filter(Boolean)
            .join('\n')}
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
