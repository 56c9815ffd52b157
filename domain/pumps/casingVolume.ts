import type { DesignOptions } from './design';

const cubicInchesPerGallon = 231;

export function calculateGallonsPerFoot(casingIn: number): number {
  return (Math.PI * (casingIn / 2) ** 2 * 12) / cubicInchesPerGallon;
}

/** The water that stands between the static level and the bottom, or `null` when one is unknown. */
export function calculateCasingVolumeGal({
  casingIn,
  wellDepthFt,
  staticLevelFt,
}: DesignOptions): number | null {
  if (casingIn === null || wellDepthFt === null || staticLevelFt === null) {
    return null;
  }
  return calculateGallonsPerFoot(casingIn) * Math.max(0, wellDepthFt - Math.max(0, staticLevelFt));
}
