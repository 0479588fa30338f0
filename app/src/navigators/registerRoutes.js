import { OVERSEER_ROLES, REGISTRAR_ROLES } from '@work-permit/rules';

const onlyFor = (roles, routes) => routes.map((route) => ({ ...route, roles, tab: 'More' }));

/** The screens of the plant's registers, by who may open them. */
export default [
  ...onlyFor(
    ['administrator'],
    [
      {
        name: 'AdminLocations',
        path: 'admin/locations',
        load: () => require('../screens/admin/LocationsScreen'),
      },
      {
        name: 'AdminLocation',
        path: 'admin/location/:id?',
        load: () => require('../screens/admin/LocationFormScreen'),
      },
      {
        name: 'ImportLocations',
        path: 'import/locations',
        load: () => require('../screens/imports/ImportLocationsScreen'),
      },
      { name: 'AdminAreas', path: 'admin/areas', load: () => require('../screens/admin/AreasScreen') },
      { name: 'AdminArea', path: 'admin/area/:id', load: () => require('../screens/admin/AreaFormScreen') },
      {
        name: 'AdminCompanies',
        path: 'admin/companies',
        load: () => require('../screens/admin/CompaniesScreen'),
      },
      {
        name: 'AdminPermitTypes',
        path: 'admin/permit-types',
        load: () => require('../screens/admin/PermitTypesScreen'),
      },
      {
        name: 'AdminPermitType',
        path: 'admin/permit-type/:id?',
        load: () => require('../screens/admin/PermitTypeFormScreen'),
      },
      {
        name: 'AdminSettings',
        path: 'admin/settings',
        load: () => require('../screens/admin/SettingsFormScreen'),
      },
    ],
  ),
  ...onlyFor(REGISTRAR_ROLES, [
    { name: 'AdminUsers', path: 'admin/people', load: () => require('../screens/admin/PeopleScreen') },
    {
      name: 'AdminCompany',
      path: 'admin/company/:id?',
      load: () => require('../screens/admin/CompanyFormScreen'),
    },
    {
      name: 'AdminQualifications',
      path: 'admin/qualifications',
      load: () => require('../screens/admin/QualificationsScreen'),
    },
    {
      name: 'AdminConflicts',
      path: 'admin/conflicts',
      load: () => require('../screens/admin/ConflictRulesScreen'),
    },
    { name: 'Review', path: 'review', load: () => require('../screens/companies/ReviewScreen') },
  ]),
  ...onlyFor(
    [...REGISTRAR_ROLES, 'contractor_supervisor'],
    [
      { name: 'Person', path: 'people/:id', load: () => require('../screens/admin/PersonScreen') },
      {
        name: 'AdminQualification',
        path: 'admin/qualification/:id?',
        load: () => require('../screens/admin/QualificationFormScreen'),
      },
      {
        name: 'AdminPaper',
        path: 'admin/paper/:id?',
        load: () => require('../screens/companies/PaperFormScreen'),
      },
      {
        name: 'Roster',
        path: 'contractors/:id/roster',
        load: () => require('../screens/companies/RosterScreen'),
      },
    ],
  ),
  ...onlyFor(
    ['administrator', 'contractor_supervisor'],
    [
      {
        name: 'AdminUser',
        path: 'admin/person/:id?',
        load: () => require('../screens/admin/PersonFormScreen'),
      },
      {
        name: 'ImportPeople',
        path: 'import/people/:id?',
        load: () => require('../screens/imports/ImportPeopleScreen'),
      },
    ],
  ),
  ...onlyFor(
    [...OVERSEER_ROLES, 'administrator'],
    [
      { name: 'Register', path: 'register', load: () => require('../screens/permits/RegisterScreen') },
      {
        name: 'Contractors',
        path: 'contractors',
        load: () => require('../screens/companies/ContractorsScreen'),
      },
      { name: 'Company', path: 'contractors/:id', load: () => require('../screens/companies/CompanyScreen') },
    ],
  ),
  ...onlyFor(
    ['contractor_supervisor'],
    [{ name: 'OwnCompany', path: 'my-company', load: () => require('../screens/companies/CompanyScreen') }],
  ),
];
