import { getBytes, postBytes } from './client';

export default {
  upload: ({ name, ...content }, onProgress) => postBytes('/files', { name }, content, { onProgress }),
  download: (id) => getBytes(`/files/${id}`),
};
