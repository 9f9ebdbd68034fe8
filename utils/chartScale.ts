const MIN_AXIS_MAXIMUM = 10;
// Half of each step is also a round number, for the middle grid line.
const STEPS = [1, 1.2, 1.6, 2, 3, 4, 5, 6, 8, 10];

/** The smallest round number that is at least `value`. */
export function roundUpAxisMaximum(value: number): number {
  const minimum = Math.max(value, MIN_AXIS_MAXIMUM);
  const magnitude = 10 ** Math.floor(Math.log10(minimum));
  const candidates = STEPS.map((step) => Math.round(step * magnitude));
  return Math.min(...candidates.filter((candidate) => candidate >= minimum));
}
