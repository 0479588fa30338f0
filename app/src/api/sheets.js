import { get, getBytes, postBytes } from './client';

export default {
  labelAddress: () => get('/labels/address'),
  send: (subject, file, options) =>
    postBytes(`/imports/${subject}`, options, file, { isPreview: !options.commit }),
  template: (subject, format) => getBytes(`/imports/${subject}/template.${format}`),
  locations: (format, areaId) => getBytes(`/locations.${format}`, { areaId }),
  areaLabels: (id) => getBytes(`/areas/${id}/labels.pdf`),
  locationLabel: (id) => getBytes(`/locations/${id}/label.pdf`),
};
