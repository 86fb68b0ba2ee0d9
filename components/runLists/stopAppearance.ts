import type { IconName } from "@/components/ui/Icon";
import type { ColorName } from "@/constants/theme";
import type { StopState } from "@/lib/runLists/progress";

interface StopAppearance {
  segmentColor: ColorName;
  markerColor: ColorName;
  badgeColor: ColorName;
  badgeContentColor: ColorName;
  /** Replaces the position in the badge. */
  badgeIcon?: IconName;
}

const PENDING_APPEARANCE: StopAppearance = {
  segmentColor: "border",
  markerColor: "surface",
  badgeColor: "inset",
  badgeContentColor: "text",
};

export const STOP_APPEARANCE: Record<StopState, StopAppearance> = {
  recovered: {
    segmentColor: "successFill",
    markerColor: "success",
    badgeColor: "successSurface",
    badgeContentColor: "success",
    badgeIcon: "checkmark",
  },
  closed: {
    segmentColor: "neutralFill",
    markerColor: "secondaryText",
    badgeColor: "inset",
    badgeContentColor: "secondaryText",
    badgeIcon: "close",
  },
  on_hook: {
    segmentColor: "infoFill",
    markerColor: "info",
    badgeColor: "infoSurface",
    badgeContentColor: "info",
    badgeIcon: "link",
  },
  attempted: {
    segmentColor: "warningFill",
    markerColor: "warning",
    badgeColor: "warningSurface",
    badgeContentColor: "warning",
  },
  on_hold: {
    segmentColor: "dangerFill",
    markerColor: "danger",
    badgeColor: "dangerSurface",
    badgeContentColor: "danger",
  },
  next: {
    segmentColor: "primary",
    markerColor: "primary",
    badgeColor: "primary",
    badgeContentColor: "onPrimary",
  },
  pending: PENDING_APPEARANCE,
  unavailable: PENDING_APPEARANCE,
  unroutable: { ...PENDING_APPEARANCE, badgeIcon: "help" },
};
