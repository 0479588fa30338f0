import ImportFlow from '../../components/imports/ImportFlow';
import Screen from '../../components/Screen';

export default function ImportLocationsScreen() {
  return (
    <Screen title="Import locations">
      <ImportFlow subject="locations" />
    </Screen>
  );
}
