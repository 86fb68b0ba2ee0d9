import type { IconName } from "@/components/ui/Icon";
import type { Tone } from "@/constants/theme";
import type { Coordinates } from "@/lib/device/adapters";

export interface MapPin extends Coordinates {
  id: string;
  accessibilityLabel: string;
  tone: Tone;
  icon?: IconName;
  /** Initials or a stop's number. A cluster shows its first pin's, with "+2" for the rest. */
  text?: string;
  /** Shown under the marker, such as the age of a position. */
  caption?: string;
  /** Drawn hollow, with a dashed outline. */
  isApproximate?: boolean;
  /** Drawn in ink, as is a cluster of only such pins. A cluster with some gets an ink outline. */
  isSelected?: boolean;
  /** Never joins a cluster, and is drawn above the others. */
  isStandalone?: boolean;
}

export interface MapCircle {
  id: string;
  centre: Coordinates;
  radiusMiles: number;
  label: string;
  /** A ring marks a distance, and an area is filled. */
  variant: "ring" | "area" | "selectedArea";
}

export interface MapLine {
  id: string;
  points: Coordinates[];
  isMuted?: boolean;
}

/** Memoize each array: a new one is clustered or drawn again. */
export interface MapContent {
  pins: readonly MapPin[];
  circles?: readonly MapCircle[];
  lines?: readonly MapLine[];
  /** The phone's own position. */
  position?: Coordinates | null;
}
