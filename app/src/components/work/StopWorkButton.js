import useStopWork from '../../hooks/permits/useStopWork';
import Button from '../Button';

const STOP = {
  title: 'Stop this work?',
  message: 'Everyone on the job is told. Only an issuer or a safety officer can let it go on.',
  label: 'What is wrong',
  confirmLabel: 'Stop work',
};

const HOLD = {
  title: 'Put your hold on this work?',
  message: 'It is stopped already. From now on only a safety officer can resume it.',
  confirmLabel: 'Put on safety hold',
  done: 'The work is on safety hold',
};

export default function StopWorkButton({ permit }) {
  const stop = useStopWork(permit);
  if (!permit.actions.includes('stop_work')) return null;
  const question = permit.state === 'suspended' || permit.heldAt ? HOLD : STOP;
  return (
    <Button
      small
      kind="dangerOutlined"
      icon="hand-left"
      label={question.confirmLabel}
      onPress={() => stop(question)}
    />
  );
}
