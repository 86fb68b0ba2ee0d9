import type { IconName } from "@/components/ui/Icon";
import type { ColorName } from "@/constants/theme";
import type { StopState } from "@/lib/runLists/progress";

interface StopAppearance {
  /** Of its progress segment and its marker in the route sketch. */
  fillColor: ColorName;
  badgeColor: ColorName;
  badgeContentColor: ColorName;
  /** Replaces the position in the badge. */
  badgeIcon?: IconName;
}

const PENDING_APPEARANCE: StopAppearance = {
  fillColor: "border",
  badgeColor: "inset",
  badgeContentColor: "text",
};

export const STOP_APPEARANCE: Record<StopState, StopAppearance> = {
  done: {
    fillColor: "success",
    badgeColor: "successSurface",
    badgeContentColor: "success",
    badgeIcon: "checkmark",
  },
  on_hook: {
    fillColor: "info",
    badgeColor: "infoSurface",
    badgeContentColor: "info",
    badgeIcon: "link",
  },
  attempted: {
    fillColor: "warning",
    badgeColor: "warningSurface",
    badgeContentColor: "warning",
  },
  on_hold: {
    fillColor: "danger",
    badgeColor: "dangerSurface",
    badgeContentColor: "danger",
  },
  next: {
    fillColor: "primary",
    badgeColor: "primary",
    badgeContentColor: "onPrimary",
  },
  pending: PENDING_APPEARANCE,
  unavailable: PENDING_APPEARANCE,
};
