import { useState } from 'react';
import { chosenValues } from '../../helpers/choices';
import { joinParts } from '../../helpers/text';
import useRecords from '../../hooks/admin/useRecords';
import ChoiceField from '../ChoiceField';

/** Picks records of a register, narrowed by the list's `filter` and by `where`. Each option has its `record`. */
export default function RecordChoice({ register, filter = {}, where = () => true, ...field }) {
  const { api, noun, describe } = register;
  const toOption = (record) => ({
    value: record.id,
    label: record.name,
    description: joinParts(
      describe?.(record),
      (record.archived || record.active === false) && register.retire?.state,
    ),
    record,
  });
  const [firstIds] = useState(chosenValues(field.value));
  const first = useRecords(register, firstIds);

  async function fetchPage(params) {
    const { items, next } = await api.list({ ...params, ...filter });
    return { items: items.filter(where), next };
  }

  return (
    <ChoiceField
      source={{ key: [noun, field.label, ...Object.values(filter)], fetchPage, toOption }}
      known={first.map(toOption)}
      {...field}
    />
  );
}
