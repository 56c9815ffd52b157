export interface Tick {
  value: number;
  position: number;
}

export interface LinearScale {
  toPosition(value: number): number;
  ticks: Tick[];
}

const maxIntervalCount = 5;

/** Maps 0 to `start`, and a round number at or above `maxValue` to `end`. */
export function createLinearScale(maxValue: number, start: number, end: number): LinearScale {
  const roughStep = maxValue / maxIntervalCount;
  const magnitude = 10 ** Math.floor(Math.log10(roughStep));
  const step =
    magnitude * ([1, 2, 2.5, 4, 5].find(factor => factor * magnitude >= roughStep) ?? 10);
  const intervalCount = Math.ceil(maxValue / step);
  const toPosition = (value: number): number =>
    start + ((end - start) * value) / (intervalCount * step);
  const ticks = Array.from({ length: intervalCount + 1 }, (_tick, index) => ({
    value: index * step,
    position: toPosition(index * step),
  }));
  return { toPosition, ticks };
}
