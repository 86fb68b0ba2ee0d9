import type { ReactNode } from "react";

import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { Pill, type PillProps } from "@/components/ui/Pill";
import type { Tone } from "@/constants/theme";
import { formatDateTime } from "@/lib/format/dates";
import { joinDetails } from "@/lib/format/text";
import type { NoticeEntry, NoticeStatus } from "@/lib/towing/noticeEntries";
import {
  describeTimeLeft,
  isDueToday,
  NOTICE_TYPE_LABELS,
} from "@/lib/towing/noticeLabels";

const STATUS_PILLS: Record<NoticeStatus, PillProps> = {
  needs_inventory: { label: "No inventory", tone: "warning", icon: "warning" },
  needs_address: { label: "No address", tone: "warning", icon: "warning" },
  ready: { label: "To print", tone: "neutral", icon: "print-outline" },
  printed: { label: "Printed", tone: "info", icon: "print" },
  sent: { label: "Sent", tone: "success", icon: "checkmark-circle" },
  waived: { label: "Not needed", tone: "neutral", icon: "remove-circle" },
};

const TYPE_ICONS = {
  police: "shield",
  seizure: "mail",
  inventory: "cube",
} as const;

interface NoticeRowProps {
  entry: NoticeEntry;
  serverNowMs: number;
  showsAssignment?: boolean;
  onPress(): void;
}

export function NoticeRow({
  entry: { assignment, notice, status, resolution },
  serverNowMs,
  showsAssignment,
  onPress,
}: NoticeRowProps): ReactNode {
  const title = NOTICE_TYPE_LABELS[notice.notice_type];
  const timeText = resolution
    ? formatDateTime(resolution.at)
    : describeTimeLeft(notice, serverNowMs);
  const subtitle = showsAssignment
    ? `${assignment.debtor_name}\n${joinDetails(assignment.case_number, timeText)}`
    : timeText;
  const dueTone: Tone = isDueToday(notice, serverNowMs) ? "danger" : "warning";
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      accessibilityLabel={`${title}, ${subtitle}, ${STATUS_PILLS[status].label}`}
      leading={
        <IconTile
          icon={TYPE_ICONS[notice.notice_type]}
          tone={resolution ? "neutral" : dueTone}
        />
      }
      titleAccessory={<Pill {...STATUS_PILLS[status]} />}
      onPress={onPress}
    />
  );
}
