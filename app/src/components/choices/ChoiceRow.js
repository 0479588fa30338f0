import CheckRow from '../CheckRow';
import IconBadge from '../IconBadge';

export default function ChoiceRow({ option, chosen, multiple, onPick }) {
  return (
    <CheckRow
      role={multiple ? 'checkbox' : 'radio'}
      label={option.label}
      description={option.description}
      value={chosen.includes(option.value)}
      onChange={() => onPick(option)}
      right={option.icon && <IconBadge name={option.icon} tone={option.tone} />}
    />
  );
}
