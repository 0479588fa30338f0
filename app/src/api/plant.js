import { get, post } from './client';

export default {
  get: () => get('/plant'),
  setUp: (form) => post('/setup', form),
  timeZones: () => get('/time-zones'),
  readiness: () => get('/readiness'),
};
