import AlertsScreen from '../screens/alerts/AlertsScreen';
import BoardScreen from '../screens/board/BoardScreen';
import MoreScreen from '../screens/more/MoreScreen';
import PermitsScreen from '../screens/permits/PermitsScreen';
import MyWorkScreen from '../screens/work/MyWorkScreen';

/** The tabs, in order. `roles` limits who sees one, and `count` reads its badge from the inbox. */
export default [
  { name: 'Board', path: 'board', label: 'Board', icon: 'grid', component: BoardScreen },
  {
    name: 'MyWork',
    path: 'my-work',
    label: 'My work',
    icon: 'hammer',
    roles: ['performer'],
    component: MyWorkScreen,
  },
  {
    name: 'Permits',
    path: 'permits',
    label: 'Permits',
    icon: 'document-text',
    component: PermitsScreen,
    count: (inbox) => inbox.waiting,
  },
  {
    name: 'Alerts',
    path: 'alerts',
    label: 'Alerts',
    icon: 'warning',
    component: AlertsScreen,
    count: (inbox) => inbox.alerts.length,
  },
  {
    name: 'More',
    path: 'more',
    label: 'More',
    icon: 'apps',
    component: MoreScreen,
    count: (inbox) => inbox.toReview,
  },
];
