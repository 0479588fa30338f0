import { LIMITS, openCheckIns } from '@work-permit/rules';
import { toggled } from '../../helpers/choices';
import { joinParts } from '../../helpers/text';
import usePlantTime from '../../hooks/ui/usePlantTime';
import CheckRow from '../CheckRow';
import Field from '../Field';
import TextField from '../TextField';

function Confirmations({ label, rows, value, onChange }) {
  if (rows.length === 0) return null;
  return (
    <Field label={label}>
      {rows.map(({ id, ...row }) => (
        <CheckRow
          key={id}
          {...row}
          value={value.includes(id)}
          onChange={() => onChange(toggled(value, id))}
        />
      ))}
    </Field>
  );
}

/** What the signer enters on the sheet for this step, which is signed along with the permit. */
export default function Declarations({ permit, step, entries, onEnter, noteError }) {
  const time = usePlantTime();

  if (step === 'close') {
    return (
      <TextField
        multiline
        label="Work done, and how it was left"
        maxLength={LIMITS.note}
        value={entries.note}
        onChange={(note) => onEnter({ note })}
        error={noteError}
      />
    );
  }
  if (step === 'handback') {
    const rows = openCheckIns(permit).map(({ userId, name, inAt, unauthorised }) => ({
      id: userId,
      label: `${name} has left`,
      description: joinParts(`Checked in ${time.moment(inAt)}`, unauthorised && 'not authorised'),
    }));
    return (
      <Confirmations
        label="Still checked in. Confirm that each has left."
        rows={rows}
        value={entries.confirmedOut}
        onChange={(confirmedOut) => onEnter({ confirmedOut })}
      />
    );
  }
  if (step === 'area') {
    const rows = permit.conflicts.map((conflict) => ({
      id: conflict.permitId,
      label: `I have considered ${conflict.number}`,
      description: joinParts(conflict.typeName, conflict.nearness),
    }));
    return (
      <Confirmations
        label="Conflicting work nearby"
        rows={rows}
        value={entries.conflicts}
        onChange={(conflicts) => onEnter({ conflicts })}
      />
    );
  }
  return null;
}
