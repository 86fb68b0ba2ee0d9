import { formatNumber } from "@/lib/format/text";
import { getPointsPerMile, getRegion, type Viewport } from "@/lib/map/camera";

const MAX_BAR_WIDTH = 72;
const FEET_PER_MILE = 5280;

/** The largest of 1, 2, 5, 10, 20 and so on that does not exceed `value`. */
function roundDownToStep(value: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(value));
  return magnitude * ([5, 2].find((step) => step * magnitude <= value) ?? 1);
}

export function getScaleBar(viewport: Viewport): {
  width: number;
  text: string;
} {
  const { lat } = getRegion(viewport).centre;
  const maxMiles = MAX_BAR_WIDTH / getPointsPerMile(lat, viewport.zoom);
  const isInFeet = maxMiles < 1;
  const maxDistance = isInFeet ? maxMiles * FEET_PER_MILE : maxMiles;
  const distance = roundDownToStep(maxDistance);
  return {
    width: (MAX_BAR_WIDTH * distance) / maxDistance,
    text: `${formatNumber(distance)} ${isInFeet ? "ft" : "mi"}`,
  };
}
