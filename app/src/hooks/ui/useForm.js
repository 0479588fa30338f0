import { fieldErrors } from '@work-permit/rules';
import { useState } from 'react';
import { numberProblems } from '../../helpers/records';
import { toastError } from '../../helpers/toast';
import useServerAction from '../server/useServerAction';

const unchanged = (values) => values;

/** A form's values and errors. `toInput` turns what was typed into the request that `schema` describes. */
export default function useForm(schema, initialValues, { toInput = unchanged, restored } = {}) {
  const [saved, setSaved] = useState(initialValues);
  const [values, setValues] = useState(restored ?? initialValues);
  const [errors, setErrors] = useState({});
  const action = useServerAction((task) => task(), { quiet: true });

  const patch = (changes) => {
    if (action.error) action.reset();
    setValues((current) => ({ ...current, ...changes }));
    setErrors((current) =>
      Object.fromEntries(Object.entries(current).filter(([name]) => !(name in changes))),
    );
  };
  const set = (name, value) => patch({ [name]: value });

  const reset = (next = saved) => {
    setSaved(next);
    setValues(next);
    setErrors({});
  };

  const submit = (send) => async () => {
    if (action.busy) return undefined;
    const input = toInput(values);
    const found = { ...fieldErrors(schema, input), ...numberProblems(input) };
    setErrors(found);
    // The field at fault may be scrolled out of sight, so its sentence is toasted as well.
    const [firstProblem] = Object.values(found);
    if (firstProblem) return toastError(firstProblem);

    return action.run(async () => {
      try {
        return await send(input);
      } catch (refusal) {
        setErrors(refusal.details?.fields ?? {});
        toastError(refusal);
        throw refusal;
      }
    });
  };

  return {
    values,
    errors,
    dirty: JSON.stringify(values) !== JSON.stringify(saved),
    busy: action.busy,
    failure: action.error,
    field: (name) => ({ value: values[name], onChange: (value) => set(name, value), error: errors[name] }),
    set,
    patch,
    reset,
    submit,
  };
}
