import installedApp from '../../libs/installedApp';
import Button from '../Button';

/** Offered to someone who scanned a label, on sign-in and on the page of that `locationId`. */
export default function OpenInApp({ locationId = installedApp.scannedId }) {
  if (!locationId || locationId !== installedApp.scannedId) return null;
  return (
    <Button
      small
      kind="outlined"
      icon="phone-portrait-outline"
      label="Open in the installed app"
      onPress={installedApp.openScanned}
    />
  );
}
