/** The views that the camera offers in turn. Each becomes its photo's caption. */
import type { AssetType } from "@/lib/api/types";

const EXTERIOR_CAPTIONS = ["Front", "Rear", "Left side", "Right side"];
const VEHICLE_CAPTIONS = [...EXTERIOR_CAPTIONS, "Odometer", "VIN", "Interior"];

export const GUIDED_CAPTIONS: Record<AssetType, string[]> = {
  car: VEHICLE_CAPTIONS,
  truck: VEHICLE_CAPTIONS,
  motorcycle: [...EXTERIOR_CAPTIONS, "Odometer", "VIN"],
  boat: [
    "Bow",
    "Stern",
    "Port side",
    "Starboard side",
    "Engine hours",
    "Hull ID",
    "Interior",
    "Trailer",
  ],
  equipment: [...EXTERIOR_CAPTIONS, "Hour meter", "Serial plate", "Controls"],
  other: [...EXTERIOR_CAPTIONS, "Serial number"],
};

/** The first caption after `previousCaption` that has no photo, or null at the end. */
export function getNextGuidedCaption(
  assetType: AssetType,
  takenCaptions: ReadonlySet<string>,
  previousCaption?: string,
): string | null {
  const captions = GUIDED_CAPTIONS[assetType];
  const startIndex = previousCaption
    ? captions.indexOf(previousCaption) + 1
    : 0;
  return (
    captions.slice(startIndex).find((caption) => !takenCaptions.has(caption)) ??
    null
  );
}
