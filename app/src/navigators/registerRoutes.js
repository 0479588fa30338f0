import { OVERSEER_ROLES, REGISTRAR_ROLES } from '@work-permit/rules';
import AreaFormScreen from '../screens/admin/AreaFormScreen';
import AreasScreen from '../screens/admin/AreasScreen';
import CompaniesScreen from '../screens/admin/CompaniesScreen';
import CompanyFormScreen from '../screens/admin/CompanyFormScreen';
import ConflictRulesScreen from '../screens/admin/ConflictRulesScreen';
import LocationFormScreen from '../screens/admin/LocationFormScreen';
import LocationsScreen from '../screens/admin/LocationsScreen';
import PeopleScreen from '../screens/admin/PeopleScreen';
import PermitTypeFormScreen from '../screens/admin/PermitTypeFormScreen';
import PermitTypesScreen from '../screens/admin/PermitTypesScreen';
import PersonFormScreen from '../screens/admin/PersonFormScreen';
import PersonScreen from '../screens/admin/PersonScreen';
import QualificationFormScreen from '../screens/admin/QualificationFormScreen';
import QualificationsScreen from '../screens/admin/QualificationsScreen';
import SettingsFormScreen from '../screens/admin/SettingsFormScreen';
import CompanyScreen from '../screens/companies/CompanyScreen';
import ContractorsScreen from '../screens/companies/ContractorsScreen';
import PaperFormScreen from '../screens/companies/PaperFormScreen';
import ReviewScreen from '../screens/companies/ReviewScreen';
import RosterScreen from '../screens/companies/RosterScreen';
import ImportLocationsScreen from '../screens/imports/ImportLocationsScreen';
import ImportPeopleScreen from '../screens/imports/ImportPeopleScreen';
import RegisterScreen from '../screens/permits/RegisterScreen';

const onlyFor = (roles, routes) => routes.map((route) => ({ ...route, roles, tab: 'More' }));

/** The screens of the plant's registers, by who may open them. */
export default [
  ...onlyFor(
    ['administrator'],
    [
      { name: 'AdminLocations', path: 'admin/locations', component: LocationsScreen },
      { name: 'AdminLocation', path: 'admin/location/:id?', component: LocationFormScreen },
      { name: 'ImportLocations', path: 'import/locations', component: ImportLocationsScreen },
      { name: 'AdminAreas', path: 'admin/areas', component: AreasScreen },
      { name: 'AdminArea', path: 'admin/area/:id', component: AreaFormScreen },
      { name: 'AdminCompanies', path: 'admin/companies', component: CompaniesScreen },
      { name: 'AdminPermitTypes', path: 'admin/permit-types', component: PermitTypesScreen },
      { name: 'AdminPermitType', path: 'admin/permit-type/:id?', component: PermitTypeFormScreen },
      { name: 'AdminSettings', path: 'admin/settings', component: SettingsFormScreen },
    ],
  ),
  ...onlyFor(REGISTRAR_ROLES, [
    { name: 'AdminUsers', path: 'admin/people', component: PeopleScreen },
    { name: 'AdminCompany', path: 'admin/company/:id?', component: CompanyFormScreen },
    { name: 'AdminQualifications', path: 'admin/qualifications', component: QualificationsScreen },
    { name: 'AdminConflicts', path: 'admin/conflicts', component: ConflictRulesScreen },
    { name: 'Review', path: 'review', component: ReviewScreen },
  ]),
  ...onlyFor(
    [...REGISTRAR_ROLES, 'contractor_supervisor'],
    [
      { name: 'Person', path: 'people/:id', component: PersonScreen },
      { name: 'AdminQualification', path: 'admin/qualification/:id?', component: QualificationFormScreen },
      { name: 'AdminPaper', path: 'admin/paper/:id?', component: PaperFormScreen },
      { name: 'Roster', path: 'contractors/:id/roster', component: RosterScreen },
    ],
  ),
  ...onlyFor(
    ['administrator', 'contractor_supervisor'],
    [
      { name: 'AdminUser', path: 'admin/person/:id?', component: PersonFormScreen },
      { name: 'ImportPeople', path: 'import/people/:id?', component: ImportPeopleScreen },
    ],
  ),
  ...onlyFor(
    [...OVERSEER_ROLES, 'administrator'],
    [
      { name: 'Register', path: 'register', component: RegisterScreen },
      { name: 'Contractors', path: 'contractors', component: ContractorsScreen },
      { name: 'Company', path: 'contractors/:id', component: CompanyScreen },
    ],
  ),
  ...onlyFor(
    ['contractor_supervisor'],
    [{ name: 'OwnCompany', path: 'my-company', component: CompanyScreen }],
  ),
];
