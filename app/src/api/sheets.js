import { get, getBytes, postBytes } from './client';

export default {
  labelAddress: () => get('/labels/address'),
  preview: (subject, file, options) => postBytes(`/imports/${subject}`, options, file, { isPreview: true }),
  store: (subject, file, options, seen) =>
    postBytes(
      `/imports/${subject}`,
      { ...options, commit: true, skipInvalid: seen.errors.length > 0 },
      file,
      { seen },
    ),
  template: (subject, format) => getBytes(`/imports/${subject}/template.${format}`),
  locations: (format, areaId) => getBytes(`/locations.${format}`, { areaId }),
  areaLabels: (id) => getBytes(`/areas/${id}/labels.pdf`),
  locationLabel: (id) => getBytes(`/locations/${id}/label.pdf`),
};
