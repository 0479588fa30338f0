import { pathOf } from '@work-permit/rules';
import areas from '../api/areas';
import companies from '../api/companies';
import locations from '../api/locations';
import papers from '../api/papers';
import permitTypes from '../api/permitTypes';
import qualifications from '../api/qualifications';
import users from '../api/users';
import { joinParts } from '../helpers/text';

const ARCHIVED = { verb: 'Archive', state: 'Archived', off: { archived: true }, on: { archived: false } };
const INACTIVE = { off: { active: false }, on: { active: true } };
const WITHDRAWN = { ...ARCHIVED, verb: 'Withdraw', state: 'Withdrawn' };

/**
 * The kinds of record that a plant keeps. `form` is the route that edits one, and `describe` its second line in
 * a picker. Nothing is ever deleted: `retire` says how a record is put out of use, and what that does. A form
 * may add a `warning` about the record at hand.
 */
export default {
  locations: {
    api: locations,
    noun: 'location',
    nouns: 'locations',
    icon: 'location',
    form: 'AdminLocation',
    describe: (location) => joinParts(location.tag, pathOf(location)),
    retire: { ...ARCHIVED, effect: 'It leaves the board and takes no new permits. Its history is kept.' },
  },
  areas: {
    api: areas,
    noun: 'area',
    nouns: 'areas',
    icon: 'map',
    form: 'AdminArea',
    retire: {
      ...ARCHIVED,
      effect: 'It is no longer offered, until a location names it again. Its history is kept.',
    },
  },
  companies: {
    api: companies,
    noun: 'company',
    nouns: 'companies',
    icon: 'business',
    form: 'AdminCompany',
    describe: ({ type }) => (type === 'internal' ? 'Plant staff' : 'Contractor'),
    retire: {
      ...ARCHIVED,
      ...INACTIVE,
      effect: 'Its people and its subcontractors cannot start work. Its history is kept.',
    },
  },
  people: {
    api: users,
    noun: 'person',
    nouns: 'people',
    icon: 'people',
    form: 'AdminUser',
    describe: ({ companyName, badge }) => joinParts(companyName, badge),
    retire: {
      ...INACTIVE,
      verb: 'Deactivate',
      state: 'Deactivated',
      effect: 'They are signed out, and cannot sign in or work. What they signed is kept.',
    },
  },
  permitTypes: {
    api: permitTypes,
    noun: 'permit type',
    nouns: 'permit types',
    icon: 'documents',
    form: 'AdminPermitType',
    retire: { ...ARCHIVED, effect: 'It is not offered for new permits. Permits that have it carry on.' },
  },
  qualifications: {
    api: qualifications,
    noun: 'qualification',
    nouns: 'qualifications',
    icon: 'ribbon',
    form: 'AdminQualification',
    holder: 'userId',
    retire: { ...WITHDRAWN, effect: 'It does not count. Work under way that depends on it raises an alert.' },
  },
  papers: {
    api: papers,
    noun: 'paper',
    nouns: 'papers',
    icon: 'document-attach',
    form: 'AdminPaper',
    holder: 'companyId',
    retire: { ...WITHDRAWN, effect: 'It does not count. If the plant requires it, the company cannot work.' },
  },
};
