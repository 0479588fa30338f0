import { hasRole } from '@work-permit/rules';
import alerts from '../../api/alerts';
import locations from '../../api/locations';
import permits from '../../api/permits';
import AlertCard from '../../components/alerts/AlertCard';
import Button from '../../components/Button';
import Callout from '../../components/Callout';
import IconButton from '../../components/IconButton';
import LoadingState from '../../components/LoadingState';
import GasFailure from '../../components/location/GasFailure';
import HistoryCard from '../../components/location/HistoryCard';
import LocationGasTest from '../../components/location/LocationGasTest';
import LocationSummary from '../../components/location/LocationSummary';
import MissingLocation from '../../components/location/MissingLocation';
import MyWorkHere from '../../components/location/MyWorkHere';
import OpenInApp from '../../components/location/OpenInApp';
import PlaceRules from '../../components/location/PlaceRules';
import Surroundings from '../../components/location/Surroundings';
import WorkNow from '../../components/location/WorkNow';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import SectionHeading from '../../components/SectionHeading';
import usePagedList from '../../hooks/server/usePagedList';
import useServerQuery from '../../hooks/server/useServerQuery';
import useCurrentUser from '../../hooks/session/useCurrentUser';
import useBoardRow from '../../hooks/sync/useBoardRow';

const NO_HISTORY = {
  icon: 'document-text',
  tone: 'neutral',
  title: 'No permits yet',
  message: 'Permits for this location will be listed here.',
};

export default function LocationScreen({ navigation, route }) {
  const { id } = route.params;
  const user = useCurrentUser();
  const row = useBoardRow(id);
  const location = useServerQuery(['location', id], () => locations.get(id), { live: true });
  const unresolved = usePagedList(
    'alerts',
    alerts.list,
    { state: 'unresolved', locationId: id },
    { live: true },
  );
  const history = usePagedList('permits', permits.list, { locationId: id }, { live: true });
  // The board row is kept on the device, so it stands in while the record loads and when offline.
  const place = location.data?.place ?? row;

  if (!place) {
    return (
      <Screen title="Location">
        {location.error ? (
          <MissingLocation id={id} error={location.error} onRetry={location.refetch} />
        ) : (
          <LoadingState />
        )}
      </Screen>
    );
  }

  const refresh = () => Promise.all([location.refetch(), unresolved.refresh(), history.refresh()]);
  // A failure at the location itself is among its alerts.
  const gasAbove = location.data?.failedGasTest?.locationId !== id && location.data?.failedGasTest;
  const header = (
    <>
      <OpenInApp locationId={id} />
      <LocationSummary place={place} row={row} />
      {gasAbove && <GasFailure test={gasAbove} atId={id} />}
      {unresolved.items.map((alert) => (
        <AlertCard key={alert.id} alert={alert} />
      ))}
      <MyWorkHere place={place} />
      {row && <WorkNow row={row} maxPersons={place.maxPersons} />}
      {location.data && <LocationGasTest place={place} />}
      {location.data && <PlaceRules place={place} authorities={location.data.authorities} />}
      {location.data && <Surroundings place={place} />}
      {!location.data && location.error && (
        <Callout
          tone="warning"
          title="Hazards and rules could not be loaded"
          action={{ label: 'Try again', onPress: refresh }}
        >
          {location.error.message}
        </Callout>
      )}
      <SectionHeading>Permit history</SectionHeading>
    </>
  );
  const newPermit = hasRole(user, 'issuer') && !place.archived && (
    <Button
      icon="add"
      label="New permit"
      onPress={() => navigation.navigate('PermitEditor', { locationId: id })}
    />
  );
  const edit = hasRole(user, 'administrator') && (
    <IconButton
      icon="create-outline"
      label="Edit location"
      onPress={() => navigation.navigate('AdminLocation', { id })}
    />
  );

  return (
    <Screen title={place.name} actions={edit}>
      <PagedList
        list={{ ...history, refresh }}
        header={header}
        renderItem={(permit) => <HistoryCard permit={permit} />}
        empty={NO_HISTORY}
        footer={newPermit}
      />
    </Screen>
  );
}
