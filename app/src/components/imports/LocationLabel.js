import sheets from '../../api/sheets';
import MenuGroup from '../MenuGroup';
import DownloadRow from '../files/DownloadRow';
import LabelWarning from './LabelWarning';

export default function LocationLabel({ location }) {
  return (
    <>
      <LabelWarning />
      <MenuGroup>
        <DownloadRow
          icon="qr-code"
          label="QR label"
          description="Scanning it opens this location’s check-in. Areas print whole sheets."
          fileName={`${location.name} label`}
          formats={['pdf']}
          fetchBytes={() => sheets.locationLabel(location.id)}
        />
      </MenuGroup>
    </>
  );
}
