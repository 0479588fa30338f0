import { useQueries } from '@tanstack/react-query';
import { useState } from 'react';
import { chosenValues } from '../../helpers/choices';
import ChoiceField from '../ChoiceField';

/** Picks records of a register, narrowed by the list's `filter` and by `where`. Each option has its `record`. */
export default function RecordChoice({ register, filter = {}, where = () => true, ...field }) {
  const { api, noun, describe } = register;
  const toOption = (record) => ({
    value: record.id,
    label: record.name,
    description: describe?.(record),
    record,
  });
  const [firstIds] = useState(chosenValues(field.value));
  const first = useQueries({
    queries: firstIds.map((id) => ({ queryKey: [noun, id], queryFn: () => api.get(id) })),
  });

  async function fetchPage(params) {
    const { items, next } = await api.list({ ...params, ...filter });
    return { items: items.filter(where), next };
  }

  return (
    <ChoiceField
      source={{ key: [noun, field.label, ...Object.values(filter)], fetchPage, toOption }}
      known={first.filter(({ data }) => data).map(({ data }) => toOption(data))}
      {...field}
    />
  );
}
