import { joinParts } from '../../helpers/text';
import { formatDuration } from '../../helpers/time';
import usePlantTime from '../../hooks/ui/usePlantTime';
import AppText from '../AppText';
import Card from '../Card';
import IconRow from '../IconRow';
import SectionHeading from '../SectionHeading';
import ShortList from '../ShortList';

function Visit({ checkIn }) {
  const time = usePlantTime();
  const { name, inAt, outAt, unauthorised, timeUnconfirmed, outByName, outReason } = checkIn;
  const byAnother = outByName && outByName !== name;
  return (
    <IconRow icon={unauthorised ? 'warning' : 'swap-horizontal'} tone={unauthorised ? 'danger' : 'neutral'}>
      <AppText>{joinParts(name, unauthorised && 'Not authorised')}</AppText>
      <AppText variant="small" tone="muted">
        {joinParts(
          time.span(inAt, outAt),
          formatDuration(Date.parse(outAt) - Date.parse(inAt)),
          timeUnconfirmed && 'Times unconfirmed',
        )}
      </AppText>
      {byAnother || outReason ? (
        <AppText variant="small" tone="muted">
          {joinParts(byAnother && `Checked out by ${outByName}`, outReason)}
        </AppText>
      ) : null}
    </IconRow>
  );
}

/** The check-ins that have ended, latest first. Those who are still inside show with the crew. */
export default function CheckIns({ permit }) {
  const visits = permit.checkIns.filter(({ outAt, outUnconfirmed }) => outAt && !outUnconfirmed).reverse();
  if (visits.length === 0) return null;
  return (
    <>
      <SectionHeading>Earlier check-ins</SectionHeading>
      <Card role="group" label="Earlier check-ins">
        <ShortList items={visits} first={3} noun="check-ins">
          {(checkIn) => <Visit key={checkIn.id} checkIn={checkIn} />}
        </ShortList>
      </Card>
    </>
  );
}
