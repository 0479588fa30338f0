import { getBytes, postBytes } from './client';

export default {
  upload: ({ name, ...content }) => postBytes('/files', { name }, content),
  download: (id) => getBytes(`/files/${id}`),
};
