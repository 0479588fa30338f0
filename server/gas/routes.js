import { gasTestSchema } from '#rules';
import { STOPS_WORK } from '../http/routeTable.js';
import { previewGasTest, recordGasTest } from './record.js';

const SUBJECTS = { permit: 'permitId', location: 'locationId' };

export default function gasRoutes(route, core) {
  for (const [noun, key] of Object.entries(SUBJECTS)) {
    route.post(
      `/${noun}s/:id/gas-tests`,
      {
        summary: `Record a gas test for a ${noun}. A failed one stops the work that it reaches`,
        body: gasTestSchema,
        status: 201,
        ...STOPS_WORK,
      },
      ({ user, params, body }) => core.write(user, (tx) => recordGasTest(tx, { [key]: params.id }, body)),
    );

    route.post(
      `/${noun}s/:id/gas-tests/preview`,
      {
        summary: 'The work that these readings would stop or warn',
        body: gasTestSchema.omit({ instrument: true }),
        ...STOPS_WORK,
      },
      ({ user, params, body }) =>
        core.read(user, (scope) => previewGasTest(scope, { [key]: params.id }, body)),
    );
  }
}
