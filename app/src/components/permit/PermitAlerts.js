import AlertCard from '../alerts/AlertCard';
import SectionHeading from '../SectionHeading';
import ShortList from '../ShortList';

export default function PermitAlerts({ title, alerts, first = alerts.length }) {
  if (alerts.length === 0) return null;
  return (
    <>
      <SectionHeading>{title}</SectionHeading>
      <ShortList items={alerts} first={first} noun={title.toLowerCase()}>
        {(alert) => <AlertCard key={alert.id} alert={alert} />}
      </ShortList>
    </>
  );
}
