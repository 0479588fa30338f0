import { post } from './client';

export default {
  count: (tick) => post('/muster/count', tick),
  restart: (areaId) => post('/muster/restart', { areaId }),
};
