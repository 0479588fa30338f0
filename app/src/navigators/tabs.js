/** The tabs, in order. `roles` limits who sees one, and `count` reads its badge from the inbox. */
export default [
  {
    name: 'Board',
    path: 'board',
    label: 'Board',
    icon: 'grid',
    load: () => require('../screens/board/BoardScreen'),
  },
  {
    name: 'MyWork',
    path: 'my-work',
    label: 'My work',
    icon: 'hammer',
    roles: ['performer'],
    load: () => require('../screens/work/MyWorkScreen'),
  },
  {
    name: 'Permits',
    path: 'permits',
    label: 'Permits',
    icon: 'document-text',
    load: () => require('../screens/permits/PermitsScreen'),
    count: (inbox) => inbox.waiting,
  },
  {
    name: 'Alerts',
    path: 'alerts',
    label: 'Alerts',
    icon: 'warning',
    load: () => require('../screens/alerts/AlertsScreen'),
    count: (inbox) =>
      inbox.alerts.filter(({ endedAt, actions }) => !endedAt || actions.includes('resolve')).length,
  },
  {
    name: 'More',
    path: 'more',
    label: 'More',
    icon: 'apps',
    load: () => require('../screens/more/MoreScreen'),
    count: (inbox) => inbox.toReview,
  },
];
