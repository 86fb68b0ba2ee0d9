import type { IconName } from "@/components/ui/Icon";
import type { Tone } from "@/constants/theme";
import type { AttemptResult } from "@/lib/evidence/attempts";

export const ATTEMPT_APPEARANCE: Record<
  AttemptResult,
  { icon: IconName; tone: Tone }
> = {
  asset_located: { icon: "locate", tone: "warning" },
  asset_not_present: { icon: "eye-off", tone: "neutral" },
  no_contact: { icon: "person-remove", tone: "neutral" },
  refused: { icon: "ban", tone: "neutral" },
  other: { icon: "ellipsis-horizontal", tone: "neutral" },
};
