/** Display text for an assignment's values. */
import type {
  AssetType,
  Assignment,
  AssignmentStatus,
  CloseReason,
  RestrictionKind,
} from "@/lib/api/types";

export const VIN_SUFFIX_LENGTH = 6;

export const STATUS_LABELS: Record<AssignmentStatus, string> = {
  Open: "Open",
  Located: "Located",
  Recovered: "Recovered",
  OnHold: "On hold",
  Closed: "Closed",
};

export const ASSET_TYPE_LABELS: Record<AssetType, string> = {
  car: "Car",
  truck: "Truck",
  motorcycle: "Motorcycle",
  boat: "Boat",
  equipment: "Equipment",
  other: "Other",
};

export const CLOSE_REASON_LABELS: Record<CloseReason, string> = {
  cancelled_by_client: "Canceled by client",
  paid: "Paid",
  bankruptcy: "Bankruptcy",
  not_found: "Not found",
  other: "Other",
};

export const RESTRICTION_KIND_LABELS: Record<RestrictionKind, string> = {
  bankruptcy: "Bankruptcy",
  military_service: "Military service",
  tribal_land: "Tribal land",
  other_legal: "Other legal",
};

/** "2019 Ford F-150", or the asset type when make and model are unknown. */
export function describeAsset({
  year,
  make,
  model,
  asset_type,
}: Pick<Assignment, "year" | "make" | "model" | "asset_type">): string {
  const name = `${make} ${model}`.trim() || ASSET_TYPE_LABELS[asset_type];
  return year ? `${year} ${name}` : name;
}

export function getVinSuffix(vin: string): string {
  return vin.slice(-VIN_SUFFIX_LENGTH);
}

/** Splits "418 Alder Court, Mesa, AZ 85204" at its first comma. */
export function splitAddress(address: string): {
  street: string;
  locality: string;
} {
  const [street = "", ...localityParts] = address.split(",");
  return { street, locality: localityParts.join(",").trim() };
}
