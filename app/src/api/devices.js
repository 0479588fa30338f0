import { post } from './client';

export default {
  register: (registration) => post('/devices', registration),
};
