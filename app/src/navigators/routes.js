import NoticesScreen from '../screens/alerts/NoticesScreen';
import LocationScreen from '../screens/board/LocationScreen';
import MainTabs from './MainTabs';

/**
 * Every screen outside the tab bar.
 *
 * - `path` is its URL under /app/.
 * - `stage` is the session stage in which it exists, `ready` unless given. A stage opens on its first screen.
 * - `roles` limits it to people who hold one of them.
 * - `tab` is the tab that the rail marks when the screen is opened straight from a link.
 */
export default [
  { name: 'Tabs', component: MainTabs },
  { name: 'Location', path: 'locations/:id', component: LocationScreen },
  { name: 'Notices', path: 'notices', component: NoticesScreen },
];
