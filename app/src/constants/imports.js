export const MEDIA_TYPES = {
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  csv: 'text/csv',
  pdf: 'application/pdf',
  json: 'application/json',
};

/** Android and Windows each have their own name for a CSV file. */
export const IMPORTED_TYPES = [
  MEDIA_TYPES.xlsx,
  MEDIA_TYPES.csv,
  'text/comma-separated-values',
  'application/vnd.ms-excel',
  'text/plain',
];

export const SUBJECTS = {
  locations: {
    nouns: ['location', 'locations'],
    needs: 'Each row needs a name, a latitude and a longitude.',
    matching: 'A known tag updates its location. Nothing is ever removed.',
  },
  people: {
    nouns: ['person', 'people'],
    needs: 'Each row needs a name, and an e-mail address or a badge.',
    matching: 'Repeat a person for each qualification. Known people are updated, and nobody is removed.',
  },
};

export const ENCODINGS = [
  {
    value: 'windows-1250',
    label: 'Central European',
    description: 'Polish, Czech, Hungarian · Windows-1250',
  },
  { value: 'windows-1252', label: 'Western European', description: 'English, German, French · Windows-1252' },
  { value: 'windows-1251', label: 'Cyrillic', description: 'Ukrainian, Bulgarian · Windows-1251' },
  { value: 'windows-1253', label: 'Greek', description: 'Windows-1253' },
  { value: 'windows-1254', label: 'Turkish', description: 'Windows-1254' },
  { value: 'windows-1257', label: 'Baltic', description: 'Windows-1257' },
  { value: 'iso-8859-2', label: 'Central European (ISO)', description: 'ISO 8859-2' },
  { value: 'utf-16le', label: 'Unicode text', description: 'UTF-16' },
];

export const DATE_ORDERS = [
  { value: 'day-first', label: '3 April' },
  { value: 'month-first', label: '4 March' },
];

export const OUTCOME_LOOK = {
  created: { label: 'New', icon: 'add-circle', tone: 'success' },
  updated: { label: 'Edited', icon: 'create', tone: 'info' },
  unchanged: { label: 'Same', icon: 'checkmark-circle', tone: 'neutral' },
};
