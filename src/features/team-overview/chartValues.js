export const NO_VALUE = '–';

export function sumValues(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

export function formatPercentage(value, maximum) {
  return `${(100 * value) / maximum}%`;
}
