import { STATUS_APPEARANCE } from "@/components/assignments/StatusPill";
import { ATTEMPT_APPEARANCE } from "@/components/attempts/attemptAppearance";
import type { IconName } from "@/components/ui/Icon";
import type { Tone } from "@/constants/theme";
import type { TimelineEntryKind } from "@/lib/timeline/types";

export const ENTRY_APPEARANCE: Record<
  TimelineEntryKind,
  { icon: IconName; tone: Tone }
> = {
  ...STATUS_APPEARANCE,
  ...ATTEMPT_APPEARANCE,
  creation: { icon: "add", tone: "info" },
  address: { icon: "location", tone: "neutral" },
  conflict: { icon: "git-merge", tone: "warning" },
  field_edit: { icon: "pencil", tone: "neutral" },
  reassignment: { icon: "person", tone: "info" },
  deleted_attempt: { icon: "trash", tone: "neutral" },
  unresolved_flag: { icon: "flag", tone: "danger" },
  resolved_flag: { icon: "flag-outline", tone: "neutral" },
  confirmation: { icon: "shield-checkmark", tone: "neutral" },
  rejected_confirmation: { icon: "shield", tone: "danger" },
  hooked: { icon: "link", tone: "info" },
  released: { icon: "unlink", tone: "neutral" },
  tow_request: { icon: "megaphone", tone: "info" },
  incident: { icon: "warning", tone: "danger" },
  incident_resolution: { icon: "warning-outline", tone: "neutral" },
  vin_match: { icon: "barcode-outline", tone: "success" },
  vin_mismatch: { icon: "barcode-outline", tone: "danger" },
  restriction: { icon: "lock-closed", tone: "danger" },
  restriction_clearance: { icon: "lock-open", tone: "neutral" },
  attachment: { icon: "document-attach", tone: "neutral" },
  contact: { icon: "person", tone: "neutral" },
  surrender_form: { icon: "key", tone: "neutral" },
  photo_withdrawal: { icon: "eye-off", tone: "neutral" },
  custody_event: { icon: "business", tone: "neutral" },
  property: { icon: "cube", tone: "neutral" },
  notice: { icon: "mail", tone: "neutral" },
  voided_recovery: { icon: "checkmark", tone: "neutral" },
  recovery_void: { icon: "arrow-undo", tone: "warning" },
  report_submission: { icon: "clipboard", tone: "neutral" },
  police_notification: { icon: "call", tone: "neutral" },
};
