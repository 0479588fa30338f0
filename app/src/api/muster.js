import { post } from './client';

export default {
  count: (checkInId, counted) => post('/muster/count', { checkInId, counted }),
  restart: (areaId) => post('/muster/restart', { areaId }),
};
