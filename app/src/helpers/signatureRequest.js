import { AWAITED_TASKS } from '../constants/permitActions';
import { joinParts } from './text';

/** What a person is told when a permit waits for their signature. Each version and step asks anew. */
export default function signatureRequest({ permitId, version, action, number, locationName }) {
  return {
    id: `${permitId}/${version}/${action}`,
    permitId,
    task: AWAITED_TASKS[action],
    message: joinParts(number, locationName),
  };
}
