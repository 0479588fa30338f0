import AppText from '../AppText';
import Button from '../Button';
import Callout from '../Callout';
import Card from '../Card';
import StatusPill from '../StatusPill';

/** One thing to make ready on this device, with why it is asked for. */
export default function SetupStep({ title, explanation, ready, error, action }) {
  return (
    <Card title={title} right={ready && <StatusPill label="Ready" icon="checkmark-circle" tone="success" />}>
      <AppText variant="small" tone="muted">
        {explanation}
      </AppText>
      {error && <Callout tone="danger">{error.message}</Callout>}
      {!ready && <Button small kind="outlined" {...action} />}
    </Card>
  );
}
