import sheets from '../../api/sheets';
import MenuGroup from '../MenuGroup';
import DownloadRow from '../files/DownloadRow';
import LabelWarning from './LabelWarning';

export default function AreaDownloads({ area }) {
  return (
    <>
      <LabelWarning />
      <MenuGroup>
        <DownloadRow
          icon="qr-code"
          label="QR labels"
          description="One for each location, ten to an A4 page. Workers scan them to check in."
          fileName={`${area.name} labels`}
          formats={['pdf']}
          fetchBytes={() => sheets.areaLabels(area.id)}
        />
        <DownloadRow
          icon="grid"
          label="Locations"
          description="Edit them in a spreadsheet, and import the file again."
          fileName={`${area.name} locations`}
          fetchBytes={(format) => sheets.locations(format, area.id)}
        />
      </MenuGroup>
    </>
  );
}
