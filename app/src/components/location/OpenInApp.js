import installedApp from '../../libs/installedApp';
import Button from '../Button';

export default function OpenInApp() {
  if (!installedApp.isOffered) return null;
  return (
    <Button
      small
      kind="outlined"
      icon="phone-portrait-outline"
      label="Open in the installed app"
      onPress={installedApp.openThisPage}
    />
  );
}
