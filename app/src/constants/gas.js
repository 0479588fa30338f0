export const GAS_READINGS = [
  { name: 'oxygen', label: 'Oxygen', unit: '%' },
  { name: 'lel', label: 'LEL', unit: '%' },
  { name: 'h2s', label: 'H2S', unit: 'ppm' },
  { name: 'co', label: 'CO', unit: 'ppm' },
];
