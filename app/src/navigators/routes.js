import { DRAFTER_ROLES } from '../constants/permitActions';
import DevicesScreen from '../screens/account/DevicesScreen';
import PasswordScreen from '../screens/account/PasswordScreen';
import MyDetailsScreen from '../screens/account/MyDetailsScreen';
import QueueScreen from '../screens/account/QueueScreen';
import NoticesScreen from '../screens/alerts/NoticesScreen';
import AreaScreen from '../screens/areas/AreaScreen';
import AreasScreen from '../screens/areas/AreasScreen';
import RollCallScreen from '../screens/areas/RollCallScreen';
import FirstRunScreen from '../screens/auth/FirstRunScreen';
import SetPasswordScreen from '../screens/auth/SetPasswordScreen';
import SetupScreen from '../screens/auth/SetupScreen';
import SignInScreen from '../screens/auth/SignInScreen';
import LocationScreen from '../screens/board/LocationScreen';
import PermitEditorScreen from '../screens/permits/PermitEditorScreen';
import PermitScreen from '../screens/permits/PermitScreen';
import MainTabs from './MainTabs';
import registerRoutes from './registerRoutes';

/**
 * Every screen outside the tab bar.
 *
 * - `path` is its URL under /app/.
 * - `stage` is the session stage in which it exists, `ready` unless given. A stage opens on its first screen.
 * - `roles` limits it to people who hold one of them.
 * - `tab` is the tab that the rail marks when the screen is opened straight from a link.
 */
export default [
  { name: 'SignIn', path: 'sign-in', stage: 'signed_out', component: SignInScreen },
  { name: 'Setup', path: 'setup', stage: 'signed_out', component: SetupScreen },
  { name: 'SetPassword', path: 'choose-password', stage: 'set_password', component: SetPasswordScreen },
  { name: 'FirstRun', path: 'welcome', stage: 'first_run', component: FirstRunScreen },
  { name: 'Tabs', component: MainTabs },
  { name: 'Location', path: 'locations/:id', component: LocationScreen },
  { name: 'Areas', path: 'areas', component: AreasScreen },
  { name: 'Area', path: 'areas/:id', component: AreaScreen },
  { name: 'RollCall', path: 'roll-call', component: RollCallScreen },
  { name: 'Permit', path: 'permits/:id', tab: 'Permits', component: PermitScreen },
  {
    name: 'PermitEditor',
    path: 'permit-editor/:id?',
    tab: 'Permits',
    roles: DRAFTER_ROLES,
    component: PermitEditorScreen,
  },
  { name: 'Notices', path: 'notices', component: NoticesScreen },
  { name: 'Profile', path: 'profile', tab: 'More', component: MyDetailsScreen },
  { name: 'Password', path: 'password', tab: 'More', component: PasswordScreen },
  { name: 'Devices', path: 'devices', tab: 'More', component: DevicesScreen },
  { name: 'Queue', path: 'queue', tab: 'More', component: QueueScreen },
  ...registerRoutes,
];
