/** A typed number, with a point or a comma. Other text is kept, so that the schema can say what is wrong. */
function typedNumber(typed) {
  const text = String(typed ?? '').trim();
  if (text === '') return null;
  const number = Number(text.replace(',', '.').replace('−', '-'));
  return Number.isFinite(number) ? number : text;
}

/** A form's `toInput` that reads the named fields as numbers. */
export const withNumbers =
  (...names) =>
  (values) => ({ ...values, ...Object.fromEntries(names.map((name) => [name, typedNumber(values[name])])) });

/** The fields of `blank`, as the record has them. */
export const valuesOf = (blank, record) =>
  Object.fromEntries(Object.entries(blank).map(([name, empty]) => [name, record?.[name] ?? empty]));

/** Only what was edited is sent, so that a save keeps what a colleague changed meanwhile. */
export const editedFields = (before, after) =>
  Object.fromEntries(
    Object.entries(after).filter(([name, value]) => JSON.stringify(value) !== JSON.stringify(before[name])),
  );
