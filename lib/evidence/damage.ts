import { z } from "zod";

import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from "@/constants/limits";
import type { AssetType } from "@/lib/api/types";
import {
  createRequiredTextSchema,
  createTextSchema,
} from "@/lib/forms/fieldSchemas";

/** Stored as text. The server's PDF positions its markers by these exact names. */
export const DIAGRAM_AREAS = [
  "Front bumper",
  "Hood",
  "Windshield",
  "Roof",
  "Rear window",
  "Trunk or bed",
  "Rear bumper",
  "Left front fender",
  "Left front door",
  "Left rear door",
  "Left rear quarter",
  "Right front fender",
  "Right front door",
  "Right rear door",
  "Right rear quarter",
] as const;
export type DiagramArea = (typeof DIAGRAM_AREAS)[number];

/** Parts of a car or truck that the diagram does not show. */
export const OTHER_VEHICLE_AREAS = [
  "Interior",
  "Wheels or tires",
  "Lights",
  "Mirrors",
  "Side windows",
  "Underbody",
] as const;

export const AREAS_BY_ASSET_TYPE: Record<AssetType, readonly string[]> = {
  car: DIAGRAM_AREAS,
  truck: DIAGRAM_AREAS,
  motorcycle: [
    "Front wheel or fork",
    "Handlebars",
    "Lights or mirrors",
    "Fuel tank",
    "Seat",
    "Left side",
    "Right side",
    "Engine",
    "Exhaust",
    "Rear wheel",
  ],
  boat: [
    "Bow",
    "Stern",
    "Port side",
    "Starboard side",
    "Hull bottom",
    "Deck",
    "Helm",
    "Seats",
    "Motor or propeller",
    "Trailer",
  ],
  equipment: [
    "Cab",
    "Body panels",
    "Engine",
    "Tracks or tires",
    "Boom or arm",
    "Bucket or attachment",
    "Hydraulics",
    "Glass or lights",
  ],
  other: [
    "Front",
    "Rear",
    "Left side",
    "Right side",
    "Top",
    "Underside",
    "Interior",
  ],
};

export type DiagramAssetType = Extract<AssetType, "car" | "truck">;

export function hasDamageDiagram(
  assetType: AssetType,
): assetType is DiagramAssetType {
  return assetType === "car" || assetType === "truck";
}

/** Normalizes "hood" to "Hood", so that it matches a diagram area. */
export function normalizeArea(area: string, assetType: AssetType): string {
  const lowercaseArea = area.toLowerCase();
  return (
    AREAS_BY_ASSET_TYPE[assetType].find(
      (name) => name.toLowerCase() === lowercaseArea,
    ) ?? area
  );
}

const severitySchema = z.enum(
  ["minor", "moderate", "severe"],
  "Choose how bad it is",
);

export const damageFormSchema = z.object({
  id: z.string(),
  area: createRequiredTextSchema(MAX_NAME_LENGTH, "Say where the damage is"),
  severity: severitySchema.nullable().pipe(severitySchema),
  note: createTextSchema(MAX_NOTE_LENGTH),
  photo_id: z.string().nullable(),
});

export type DamageFormValues = z.input<typeof damageFormSchema>;
export type DamageEntry = z.output<typeof damageFormSchema>;

export function createDamageFormValues(
  id: string,
  area: string,
): DamageFormValues {
  return { id, area, severity: null, note: "", photo_id: null };
}

export function getDamageDraftKey(reportId: string): string {
  return `damage:${reportId}`;
}
