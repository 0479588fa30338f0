import { DRAFTER_ROLES } from '../constants/permitActions';
import registerRoutes from './registerRoutes';

/**
 * Every screen outside the tab bar.
 *
 * - `path` is its URL under /app/.
 * - `load` gives its module, which runs only then, so that the first screen needn't wait for all the others.
 * - `stage` is the session stage in which it exists, `ready` unless given. A stage opens on its first screen.
 * - `roles` limits it to people who hold one of them.
 * - `tab` is the tab that the rail marks when the screen is opened straight from a link.
 */
export default [
  {
    name: 'SignIn',
    path: 'sign-in',
    stage: 'signed_out',
    load: () => require('../screens/auth/SignInScreen'),
  },
  { name: 'Setup', path: 'setup', stage: 'signed_out', load: () => require('../screens/auth/SetupScreen') },
  {
    name: 'SetPassword',
    path: 'choose-password',
    stage: 'set_password',
    load: () => require('../screens/auth/SetPasswordScreen'),
  },
  {
    name: 'FirstRun',
    path: 'welcome',
    stage: 'first_run',
    load: () => require('../screens/auth/FirstRunScreen'),
  },
  { name: 'Tabs', load: () => require('./MainTabs') },
  { name: 'Location', path: 'locations/:id', load: () => require('../screens/board/LocationScreen') },
  { name: 'Areas', path: 'areas', load: () => require('../screens/areas/AreasScreen') },
  { name: 'Area', path: 'areas/:id', load: () => require('../screens/areas/AreaScreen') },
  { name: 'RollCall', path: 'roll-call', load: () => require('../screens/areas/RollCallScreen') },
  {
    name: 'Permit',
    path: 'permits/:id',
    tab: 'Permits',
    load: () => require('../screens/permits/PermitScreen'),
  },
  {
    name: 'PermitEditor',
    path: 'permit-editor/:id?',
    tab: 'Permits',
    roles: DRAFTER_ROLES,
    load: () => require('../screens/permits/PermitEditorScreen'),
  },
  { name: 'Notices', path: 'notices', load: () => require('../screens/alerts/NoticesScreen') },
  {
    name: 'Profile',
    path: 'profile',
    tab: 'More',
    load: () => require('../screens/account/MyDetailsScreen'),
  },
  {
    name: 'Password',
    path: 'password',
    tab: 'More',
    load: () => require('../screens/account/PasswordScreen'),
  },
  { name: 'Devices', path: 'devices', tab: 'More', load: () => require('../screens/account/DevicesScreen') },
  { name: 'Queue', path: 'queue', tab: 'More', load: () => require('../screens/account/QueueScreen') },
  ...registerRoutes,
];
