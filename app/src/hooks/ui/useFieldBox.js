import { useContext } from 'react';
import { FIELD_HEIGHT, radius } from '../../assets/theme/metrics';
import useTheme from '../../assets/theme/useTheme';
import Locked from '../../components/Locked';

/** The outline that every kind of form control shares. */
export default function useFieldBox({ error, focused, disabled: isOff, pill }) {
  const disabled = useContext(Locked) || isOff;
  const { colours, tones } = useTheme();
  const resting = disabled ? colours.border : colours.outline;
  const edge = error ? tones.danger.fg : focused ? colours.brand : resting;
  return {
    minHeight: FIELD_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: pill ? radius.pill : radius.md,
    borderColor: edge,
    backgroundColor: disabled ? colours.sunken : colours.card,
    boxShadow: focused ? `0 0 0 1px ${edge}` : undefined,
  };
}
