export const asOption = (option) => (typeof option === 'string' ? { value: option, label: option } : option);

export const toggled = (values, value) =>
  values.includes(value) ? values.filter((other) => other !== value) : [...values, value];

/** The value of a single or a multiple choice, as a list. */
export const chosenValues = (value) => [value ?? []].flat();
