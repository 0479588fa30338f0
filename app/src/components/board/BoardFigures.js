import { memo } from 'react';
import FigureRow from '../FigureRow';
import FigureTile from '../FigureTile';

const FIGURES = [
  { key: 'active', label: 'Active', icon: 'construct', tone: 'success' },
  { key: 'people', label: 'People', icon: 'people', tone: 'info' },
  { key: 'stopped', label: 'Stopped', icon: 'pause-circle', tone: 'warning' },
  { key: 'alerts', label: 'Alerts', icon: 'warning', tone: 'danger' },
];

const Figure = memo(function Figure({ figure: { key, ...look }, value, selected, onFocus }) {
  return (
    <FigureTile {...look} value={value} selected={selected} onPress={() => onFocus(selected ? null : key)} />
  );
});

function BoardFigures({ counts, focus, onFocus }) {
  return (
    <FigureRow>
      {FIGURES.map((figure) => (
        <Figure
          key={figure.key}
          figure={figure}
          value={counts[figure.key]}
          selected={focus === figure.key}
          onFocus={onFocus}
        />
      ))}
    </FigureRow>
  );
}

export default memo(BoardFigures);
