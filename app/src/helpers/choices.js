export const asOption = (option) => (typeof option === 'string' ? { value: option, label: option } : option);

export const toggled = (values, value) =>
  values.includes(value) ? values.filter((other) => other !== value) : [...values, value];

/** The value of a single or a multiple choice, as a list. */
export const chosenValues = (value) => [value ?? []].flat();

/** The options, led by those of `held` that they lack, so that every choice can be seen and dropped. */
export function withHeld(options, held, { complete = true } = {}) {
  const lacking = held.filter(({ value }) => !options.some((option) => option.value === value));
  const description = complete ? 'No longer offered' : undefined;
  return [...lacking.map(({ value, label }) => ({ value, label, description })), ...options];
}
