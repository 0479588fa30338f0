import { post } from './client';
import reviewable from './reviewable';

export default {
  ...reviewable('/papers'),
  create: ({ companyId, ...paper }) => post(`/companies/${companyId}/papers`, paper),
};
