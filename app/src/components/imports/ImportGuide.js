import { LIMITS } from '@work-permit/rules';
import sheets from '../../api/sheets';
import { SUBJECTS } from '../../constants/imports';
import { MAX_FILE_SIZE } from '../../libs/pickFile';
import Card from '../Card';
import IconRow from '../IconRow';
import MenuGroup from '../MenuGroup';
import DownloadRow from '../files/DownloadRow';

export default function ImportGuide({ subject }) {
  const { needs, matching } = SUBJECTS[subject];
  return (
    <>
      <Card
        title="Bring in a spreadsheet"
        subtitle={`Excel or CSV, up to ${LIMITS.importRows.toLocaleString('en')} rows and ${MAX_FILE_SIZE}`}
      >
        <IconRow icon="list">{needs}</IconRow>
        <IconRow icon="sync">{matching}</IconRow>
        <IconRow icon="eye">You see what would change before anything is stored.</IconRow>
      </Card>
      <MenuGroup title="Start from">
        <DownloadRow
          icon="document"
          label="Template"
          description="An empty sheet with every column."
          fileName={`${subject} template`}
          fetchBytes={(format) => sheets.template(subject, format)}
        />
        {subject === 'locations' && (
          <DownloadRow
            icon="grid"
            label="Export"
            description="All locations in use, to edit and import again."
            fileName="locations"
            fetchBytes={(format) => sheets.locations(format)}
          />
        )}
      </MenuGroup>
    </>
  );
}
