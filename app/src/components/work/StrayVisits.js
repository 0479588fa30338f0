import { useDispatch } from 'react-redux';
import { CHECK_OUT } from '../../constants/signing';
import toastOutcome from '../../helpers/toastOutcome';
import useServerAction from '../../hooks/server/useServerAction';
import useCurrentUser from '../../hooks/session/useCurrentUser';
import usePlantTime from '../../hooks/ui/usePlantTime';
import { checkOut } from '../../redux/presence';
import Button from '../Button';
import Callout from '../Callout';

function StrayVisit({ visit }) {
  const dispatch = useDispatch();
  const user = useCurrentUser();
  const time = usePlantTime();
  const { permitId: id, permitNumber: number, locationName, name } = visit;
  const leaving = useServerAction(async () =>
    toastOutcome(await dispatch(checkOut({ id, number }, visit)), CHECK_OUT),
  );
  const isMine = visit.userId === user.id;
  return (
    <>
      <Callout tone="danger" title={visit.order}>
        {`${isMine ? 'You' : name} checked in at ${locationName} at ${time.recent(visit.inAt)}, and ${number} does not allow that now.`}
      </Callout>
      <Button
        icon="log-out"
        label={isMine ? `Check out of ${locationName}` : `Check out ${name}`}
        busy={leaving.busy}
        onPress={() => leaving.run()}
      />
    </>
  );
}

/** Visits under a permit that has since gone to other work, another place or another company. */
export default function StrayVisits({ visits }) {
  return visits.map((visit) => <StrayVisit key={visit.id} visit={visit} />);
}
