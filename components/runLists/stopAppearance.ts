import type { IconName } from "@/components/ui/Icon";
import type { ColorName, Tone } from "@/constants/theme";
import type { StopState } from "@/lib/runLists/progress";

interface StopAppearance {
  segmentColor: ColorName;
  pinTone: Tone;
  badgeColor: ColorName;
  badgeContentColor: ColorName;
  /** Replaces the position in the badge. */
  badgeIcon?: IconName;
}

const PENDING_APPEARANCE: StopAppearance = {
  segmentColor: "border",
  pinTone: "info",
  badgeColor: "inset",
  badgeContentColor: "text",
};

export const STOP_APPEARANCE: Record<StopState, StopAppearance> = {
  recovered: {
    segmentColor: "successFill",
    pinTone: "success",
    badgeColor: "successSurface",
    badgeContentColor: "success",
    badgeIcon: "checkmark",
  },
  closed: {
    segmentColor: "neutralFill",
    pinTone: "neutral",
    badgeColor: "inset",
    badgeContentColor: "secondaryText",
    badgeIcon: "close",
  },
  on_hook: {
    segmentColor: "infoFill",
    pinTone: "info",
    badgeColor: "infoSurface",
    badgeContentColor: "info",
    badgeIcon: "link",
  },
  attempted: {
    segmentColor: "warningFill",
    pinTone: "warning",
    badgeColor: "warningSurface",
    badgeContentColor: "warning",
  },
  on_hold: {
    segmentColor: "dangerFill",
    pinTone: "danger",
    badgeColor: "dangerSurface",
    badgeContentColor: "danger",
  },
  next: {
    segmentColor: "primary",
    pinTone: "info",
    badgeColor: "primary",
    badgeContentColor: "onPrimary",
  },
  pending: PENDING_APPEARANCE,
  unavailable: PENDING_APPEARANCE,
  unroutable: { ...PENDING_APPEARANCE, badgeIcon: "help" },
};
