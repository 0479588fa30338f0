import { QUEUED } from '../constants/signing';
import { toastInfo, toastSuccess } from './toast';

/** Only what the server has confirmed is announced as done. */
export default function toastOutcome(outcome, { record, done }) {
  if (outcome === 'queued') toastInfo(`${record}: ${QUEUED.toLowerCase()}`);
  else toastSuccess(done);
}
