// The More tab. A row shows only to people whose navigator holds its route.

export const DAILY_MENUS = [
  {
    title: 'Plant',
    rows: [
      {
        route: 'Areas',
        icon: 'map',
        label: 'Day plans',
        description: 'Each area’s work and stops',
      },
      {
        route: 'RollCall',
        icon: 'list',
        label: 'Roll call',
        description: 'Count who is checked in',
      },
      { route: 'Register', icon: 'download', label: 'Register', description: 'Export permits for an audit' },
    ],
  },
  {
    title: 'Contractors',
    tone: 'success',
    rows: [
      {
        route: 'OwnCompany',
        icon: 'briefcase',
        label: 'My company',
        description: 'Roster, papers and what runs out',
      },
      { route: 'Contractors', icon: 'briefcase', label: 'Contractors', description: 'Who is ready to work' },
      {
        route: 'Review',
        icon: 'checkmark-done',
        label: 'To review',
        description: 'What contractors submitted',
      },
    ],
  },
];

export const SET_UP_MENUS = [
  {
    title: 'Administration',
    tone: 'info',
    rows: [
      {
        route: 'AdminLocations',
        icon: 'location',
        label: 'Locations',
        description: 'Places, hazards and rules',
      },
      { route: 'AdminAreas', icon: 'map', label: 'Areas', description: 'Rules that many locations share' },
      {
        route: 'AdminCompanies',
        icon: 'business',
        label: 'Companies',
        description: 'The plant and its contractors',
      },
      {
        route: 'AdminUsers',
        icon: 'people',
        label: 'People',
        description: 'Accounts, roles and invitations',
      },
      {
        route: 'AdminQualifications',
        icon: 'ribbon',
        label: 'Qualifications',
        description: 'Who holds what, and until when',
      },
      {
        route: 'AdminPermitTypes',
        icon: 'documents',
        label: 'Permit types',
        description: 'Signers, qualifications and time limits',
      },
      {
        route: 'AdminConflicts',
        icon: 'git-compare',
        label: 'Conflicting work',
        description: 'Types that clash when near',
      },
      {
        route: 'AdminSettings',
        icon: 'settings',
        label: 'Plant settings',
        description: 'Signing, gas limits and emergencies',
      },
    ],
  },
  {
    title: 'Account',
    rows: [
      { route: 'Profile', icon: 'person', label: 'Profile', description: 'Your contact details and roles' },
      { route: 'Password', icon: 'lock-closed', label: 'Password', description: 'Set or change it' },
      {
        route: 'Devices',
        icon: 'finger-print',
        label: 'Devices',
        description: 'Sessions and signing keys',
      },
      { route: 'Queue', icon: 'cloud-upload', label: 'Queue', description: 'What is waiting to be sent' },
    ],
  },
];
