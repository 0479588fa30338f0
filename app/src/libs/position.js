import * as Location from 'expo-location';
import { serverNow } from './clock';
import { locationDenied, positionUnavailable, withinTimeLimit } from './positionFaults';

async function askPermission() {
  const { granted } = await Location.requestForegroundPermissionsAsync();
  if (!granted) throw locationDenied('Allow it for this app in Settings.');
  if (!(await Location.hasServicesEnabledAsync())) throw locationDenied('Switch Location on in Settings.');
}

// A fix is stamped by the satellites on some phones and by the phone's own clock on others.
const ageOf = (timestamp) =>
  Math.round(Math.min(Math.abs(Date.now() - timestamp), Math.abs(serverNow() - timestamp)));

async function read() {
  await askPermission();
  const { coords, mocked, timestamp } = await withinTimeLimit(
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Highest }).catch(() => {
      throw positionUnavailable();
    }),
  );
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracy: coords.accuracy,
    mocked: Boolean(mocked),
    fixAgeMs: ageOf(timestamp),
  };
}

export default { askPermission, read };
