import { typeIcon } from '../../constants/permits';
import { retyped } from '../../helpers/permitDraft';
import ChipGroup from '../ChipGroup';
import ChoiceField from '../ChoiceField';

const MOST_CHIPS = 8;

function hintFor({ types, type }) {
  if (type) {
    const needs =
      type.requiredQualIds.length > 0 ? ` Performers need: ${type.requiredQualIds.join(', ')}.` : '';
    return `Lasts at most ${type.maxDurationHours} h.${needs}`;
  }
  if (!types.data) return types.error?.message ?? 'Loading the permit types…';
  return types.data.items.length === 0 ? 'There are no permit types yet. An administrator adds them.' : null;
}

export default function TypeField({ form, facts }) {
  const { values } = form;
  const types = facts.types.data?.items ?? [];
  const options = types.map(({ id, name, icon }) => ({ value: id, label: name, icon: typeIcon(icon) }));
  // With no connection, or once it is archived, the chosen type is not in the list.
  const unlisted = facts.type ? [] : form.known.filter(({ value }) => value === values.typeId);

  const choose = (id) => {
    const type = types.find((each) => each.id === id);
    if (type) form.pick(retyped(values, type), { value: id, label: type.name });
  };
  const Control = options.length > MOST_CHIPS ? ChoiceField : ChipGroup;
  return (
    <Control
      label="Permit type"
      options={[...options, ...unlisted]}
      hint={hintFor(facts)}
      {...form.field('typeId')}
      onChange={choose}
    />
  );
}
