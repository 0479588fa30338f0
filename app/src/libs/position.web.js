import * as Location from 'expo-location';
import { locationDenied, positionUnavailable, withinTimeLimit } from './positionFaults';

const denied = () =>
  locationDenied(
    window.isSecureContext
      ? 'Allow it for this site, beside the address bar.'
      : 'A browser gives it only over HTTPS, so ask your administrator for that address.',
  );

async function read() {
  try {
    const { coords } = await withinTimeLimit(
      Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Highest, maximumAge: 0 }),
    );
    return { lat: coords.latitude, lng: coords.longitude, accuracy: coords.accuracy };
  } catch (error) {
    // A question that was left unanswered is not a permission.
    if (!(await Location.getForegroundPermissionsAsync()).granted) throw denied();
    throw error.code === 'position_timeout' ? error : positionUnavailable();
  }
}

// A browser asks for permission only when a position is read.
const askPermission = () =>
  read().catch((error) => {
    if (error.code === 'location_denied') throw error;
  });

export default { askPermission, read };
