import { tally } from '../../helpers/board';
import FigureRow from '../FigureRow';
import FigureTile from '../FigureTile';

const FIGURES = [
  { key: 'active', label: 'Active', icon: 'construct', tone: 'success' },
  { key: 'people', label: 'People', icon: 'people', tone: 'info' },
  { key: 'stopped', label: 'Stopped', icon: 'pause-circle', tone: 'warning' },
  { key: 'alerts', label: 'Alerts', icon: 'warning', tone: 'danger' },
];

export default function BoardFigures({ busyRows, focus, onFocus }) {
  const counts = tally(busyRows);
  return (
    <FigureRow>
      {FIGURES.map(({ key, ...look }) => (
        <FigureTile
          key={key}
          {...look}
          value={counts[key]}
          selected={focus === key}
          onPress={() => onFocus(focus === key ? null : key)}
        />
      ))}
    </FigureRow>
  );
}
