import {
  changesTo,
  field,
  newPermitSchema,
  PERMIT_STATES,
  permitSchema,
  reasonSchema,
  stopWorkSchema,
} from '#rules';
import { awaitedActions } from '../board/inbox.js';
import { filter, listQuery } from '../db/paging.js';
import { STOPS_WORK } from '../http/routeTable.js';
import { editPermit, saveNewPermit } from './drafting.js';
import { actOnPermit } from './lifecycle.js';
import { countPermits, listPermits } from './list.js';
import { presentPermit } from './present.js';
import { previewPermit } from './preview.js';
import { stopWork } from './stopping.js';

const DRAFTER_ROLES = ['issuer', 'contractor_supervisor'];

const ACTIONS = {
  submit: { summary: 'Freeze a draft and send it for signatures' },
  take: { summary: "Become the issuer of a contractor's request or a colleague's draft" },
  decline: { summary: "Decline a contractor's request", body: reasonSchema },
  suspend: { summary: 'Suspend active work', body: reasonSchema, ...STOPS_WORK },
  resume: { summary: 'Let stopped work go on' },
  cancel: { summary: 'Cancel a permit under which no work has started', body: reasonSchema },
  reject: { summary: 'Refuse to sign, which returns the permit to draft', body: reasonSchema },
  new_version: { summary: 'Reopen a permit as a draft with no signatures', body: reasonSchema },
};

const permitFilters = listQuery({
  view: field.choice('view', ['waiting', 'mine']).optional(),
  state: filter.anyOf('state', PERMIT_STATES),
  locationId: filter.id('location'),
  companyId: filter.id('company'),
  typeId: filter.id('permit type'),
  q: filter.search,
});

const previewSchema = changesTo(permitSchema)
  .pick({
    typeId: true,
    locationId: true,
    companyId: true,
    plannedStart: true,
    plannedEnd: true,
    performerIds: true,
  })
  .extend({ permitId: filter.id('permit') });

export default function permitRoutes(route, core) {
  const awaitedBy = (user) => awaitedActions(core.mirror, user, core.clock.now());
  const change = ({ user, params }, command) =>
    core.write(user, command, (tx) => presentPermit(tx, params.id));

  route.get('/permits', { summary: 'List permits, newest first', query: permitFilters }, ({ user, query }) =>
    core.read(user, (scope) => listPermits(scope, query, awaitedBy(user))),
  );

  route.get(
    '/permits/counts',
    { summary: 'Count unfinished permits by state, and those waiting for me' },
    ({ user }) => core.read(user, (scope) => countPermits(scope, awaitedBy(user))),
  );

  route.post(
    '/permits',
    {
      summary: 'Draft a permit, or request one as a contractor',
      roles: DRAFTER_ROLES,
      body: newPermitSchema,
      status: 201,
    },
    ({ user, body }) => core.write(user, (tx) => saveNewPermit(tx, body), presentPermit),
  );

  route.post(
    '/permits/preview',
    { summary: 'Check a draft without saving it', roles: DRAFTER_ROLES, body: previewSchema },
    ({ user, body }) => core.read(user, (scope) => previewPermit(scope, body)),
  );

  route.record('/permits/:id', { summary: 'A permit, with what I may do now' }, presentPermit);

  route.patch('/permits/:id', { summary: 'Edit a draft', body: changesTo(permitSchema) }, (request) =>
    change(request, (tx) => editPermit(tx, request.params.id, request.body)),
  );

  for (const [action, description] of Object.entries(ACTIONS)) {
    route.post(`/permits/:id/${action.replace('_', '-')}`, description, (request) =>
      change(request, (tx) =>
        actOnPermit(tx, request.params.id, action, description.body && request.body.reason),
      ),
    );
  }

  route.post(
    '/permits/:id/stop-work',
    {
      summary: 'Stop the work, as anyone on the job may. No epoch voids it',
      body: stopWorkSchema,
      ...STOPS_WORK,
    },
    ({ user, params, body }) => stopWork(core, user, params.id, body, (tx) => presentPermit(tx, params.id)),
  );
}
