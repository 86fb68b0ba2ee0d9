import { useRouter, type Href } from "expo-router";
import { useState, type ReactNode } from "react";

import {
  RecipientSheet,
  SendingSheet,
  WaiverSheet,
  type NoticeSheetProps,
} from "@/components/notices/NoticeFormSheets";
import { OmissionsBanner } from "@/components/notices/OmissionsBanner";
import { ActionList, type SheetAction } from "@/components/ui/ActionSheet";
import { ListCard } from "@/components/ui/Card";
import { DetailRow } from "@/components/ui/DetailRow";
import { Sheet } from "@/components/ui/Sheet";
import { useNoticeEvents } from "@/hooks/notices/useNoticeEvents";
import { useNoticePrinting } from "@/hooks/notices/useNoticePrinting";
import { useShareDocument } from "@/hooks/useShareDocument";
import type { NoticeEvent } from "@/lib/api/types";
import { describeAsset } from "@/lib/assignments/labels";
import { formatDateTime } from "@/lib/format/dates";
import { joinDetails } from "@/lib/format/text";
import {
  getSentFileDownload,
  isPrintable,
  type NoticeEntry,
} from "@/lib/towing/noticeEntries";
import {
  DELIVERY_METHOD_LABELS,
  NOTICE_TYPE_LABELS,
} from "@/lib/towing/noticeLabels";

function NoticeDetails({
  entry: { notice, recipient, resolution },
}: {
  entry: NoticeEntry;
}): ReactNode {
  const { recipient_name, recipient_address } = resolution ?? recipient;
  return (
    <ListCard>
      <DetailRow label="Due" value={formatDateTime(notice.due_at)} />
      {recipient_name !== "" && (
        <DetailRow
          label="To"
          value={`${recipient_name}\n${recipient_address || "No mailing address"}`}
        />
      )}
      {resolution?.delivery_method && (
        <DetailRow
          label="Sent"
          value={joinDetails(
            formatDateTime(resolution.at),
            DELIVERY_METHOD_LABELS[resolution.delivery_method],
            resolution.tracking_number,
          )}
        />
      )}
      {resolution?.event_type === "waived" && (
        <DetailRow label="Not needed" value={resolution.note} />
      )}
    </ListCard>
  );
}

export function NoticeSheet(props: NoticeSheetProps): ReactNode {
  const { entry, onClose } = props;
  const { assignment, notice, status, resolution } = entry;
  const router = useRouter();
  const shareDocument = useShareDocument();
  const printNotices = useNoticePrinting();
  const saveEvents = useNoticeEvents();
  const [formName, setFormName] = useState<
    "sending" | "recipient" | "waiver" | null
  >(null);
  const label = NOTICE_TYPE_LABELS[notice.notice_type];
  const fileTitle = `${label} ${assignment.case_number}`;

  function openScreen(href: Href): void {
    onClose();
    router.navigate(href);
  }

  function listOpenActions(): (SheetAction | false)[] {
    return [
      status === "needs_inventory" && {
        icon: "cube",
        label: "Take the inventory",
        onPress: () => openScreen(`/assignments/${assignment.id}/inventory`),
      },
      isPrintable(entry) && {
        icon: "print",
        label: status === "printed" ? "Print again" : "Print",
        description: "For a #10 window envelope",
        onPress: () => printNotices([entry], fileTitle),
      },
      {
        icon: "location",
        label: entry.recipient.recipient_address
          ? "Change the address"
          : "Add the address",
        onPress: () => setFormName("recipient"),
      },
      {
        icon: "checkmark-circle",
        label: "Mark as sent",
        onPress: () => setFormName("sending"),
      },
      {
        icon: "remove-circle",
        label: "Not needed",
        onPress: () => setFormName("waiver"),
      },
    ];
  }

  function listResolvedActions(event: NoticeEvent): (SheetAction | false)[] {
    return [
      event.file_sha256 !== null && {
        icon: "document-text",
        label: "Open the sent file",
        onPress: () => shareDocument(getSentFileDownload(event, fileTitle)),
      },
      {
        icon: "arrow-undo",
        label: status === "sent" ? "It wasn’t sent" : "It is needed",
        description: "History keeps both entries",
        onPress: () =>
          saveEvents(
            [notice],
            { event_type: "reverted", reverted_event_id: event.id },
            "Correction saved",
          ),
      },
    ];
  }

  if (formName === "sending")
    return <SendingSheet entries={[entry]} onClose={onClose} />;
  if (formName === "recipient") return <RecipientSheet {...props} />;
  if (formName === "waiver") return <WaiverSheet {...props} />;
  const actions = resolution
    ? listResolvedActions(resolution)
    : listOpenActions();
  return (
    <Sheet
      title={label}
      subtitle={joinDetails(describeAsset(assignment), assignment.case_number)}
      onClose={onClose}
    >
      {!resolution && <OmissionsBanner entries={[entry]} />}
      <NoticeDetails entry={entry} />
      <ActionList actions={actions.flatMap((action) => action || [])} />
    </Sheet>
  );
}
