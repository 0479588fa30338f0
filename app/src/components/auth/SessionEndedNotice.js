import { plural } from '../../helpers/text';
import Callout from '../Callout';

export default function SessionEndedNotice({ ended, plant }) {
  if (ended.reason === 'plant_replaced') {
    return (
      <Callout title={plant.standIn ? 'The demo was restarted' : 'This server now holds another plant'}>
        Sign in again to carry on.
      </Callout>
    );
  }
  return (
    <Callout tone="warning" title="Your session has ended">
      {ended.queued > 0
        ? `Sign in again to send the ${plural(ended.queued, 'item')} still queued on this device.`
        : 'Sign in again to carry on.'}
    </Callout>
  );
}
