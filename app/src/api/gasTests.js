import { post } from './client';

const pathOf = ({ permitId, locationId }) =>
  permitId ? `/permits/${permitId}/gas-tests` : `/locations/${locationId}/gas-tests`;

export default {
  record: (subject, readings) => post(pathOf(subject), readings),
  preview: (subject, readings) => post(`${pathOf(subject)}/preview`, readings),
};
