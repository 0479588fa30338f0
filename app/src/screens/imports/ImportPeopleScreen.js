import ImportFlow from '../../components/imports/ImportFlow';
import Screen from '../../components/Screen';

export default function ImportPeopleScreen({ route }) {
  const companyId = route.params?.id;
  return (
    <Screen title={companyId ? 'Import a roster' : 'Import people'}>
      <ImportFlow subject="people" companyId={companyId} />
    </Screen>
  );
}
