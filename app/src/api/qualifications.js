import { get } from './client';
import reviewable from './reviewable';

export default {
  ...reviewable('/qualifications'),
  kinds: (params) => get('/qualification-kinds', params),
};
