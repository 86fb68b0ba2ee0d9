import { zodResolver } from "@hookform/resolvers/zod";
import { useState, type ReactNode } from "react";
import { useForm } from "react-hook-form";

import { ChoiceField } from "@/components/form/ChoiceField";
import { DateTimeField } from "@/components/form/DateTimeField";
import { TextField } from "@/components/form/TextField";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { useNoticeEvents } from "@/hooks/notices/useNoticeEvents";
import { useSheetDismissal } from "@/hooks/useSheetDismissal";
import { formatCount, summarizeNames } from "@/lib/format/text";
import { AUDIENCE_HINTS } from "@/lib/forms/audienceHints";
import { createOptions } from "@/lib/forms/options";
import type { NoticeEntry } from "@/lib/towing/noticeEntries";
import {
  recipientSchema,
  sendingSchema,
  waiverSchema,
} from "@/lib/towing/noticeForms";
import { DELIVERY_METHOD_LABELS } from "@/lib/towing/noticeLabels";

const METHOD_OPTIONS = createOptions(DELIVERY_METHOD_LABELS);

export interface NoticeSheetProps {
  entry: NoticeEntry;
  onClose(): void;
}

interface SendingSheetProps {
  entries: NoticeEntry[];
  onClose(): void;
}

export function SendingSheet(props: SendingSheetProps): ReactNode {
  const { onClose } = props;
  // Evaluated once, so that a notice that someone prints meanwhile is not marked too.
  const [entries] = useState(props.entries);
  const saveEvents = useNoticeEvents();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(sendingSchema),
    defaultValues: {
      delivery_method: "first_class_mail",
      tracking_number: "",
      at: null,
    },
  });
  const dismissSheet = useSheetDismissal(
    Boolean(formState.dirtyFields.tracking_number),
    onClose,
  );
  const countText = formatCount(entries.length, "notice");
  const submitSending = handleSubmit(async (values) => {
    const notices = entries.map(({ notice }) => notice);
    if (
      await saveEvents(
        notices,
        { event_type: "sent", ...values },
        `${countText} marked as sent`,
      )
    )
      onClose();
  });

  return (
    <Sheet
      title="Mark as sent"
      subtitle={`To ${summarizeNames([...new Set(entries.map(({ recipient }) => recipient.recipient_name || "the police"))])}`}
      onClose={dismissSheet}
      footer={
        <Button
          label={`Mark ${countText} as sent`}
          fill
          isLoading={formState.isSubmitting}
          onPress={submitSending}
        />
      }
    >
      {entries.some(({ status }) => status !== "printed") && (
        <Banner
          tone="warning"
          title="Not printed from Hookline"
          message="Print it first if you want a copy of what you sent to be kept."
        />
      )}
      <ChoiceField
        control={control}
        name="delivery_method"
        label="How"
        options={METHOD_OPTIONS}
      />
      {entries.length === 1 && (
        <TextField
          control={control}
          name="tracking_number"
          label="Tracking number"
          placeholder="Optional"
          isIdentifier
          returnKeyType="done"
        />
      )}
      <DateTimeField
        control={control}
        name="at"
        label="Sent at"
        mode="datetime"
      />
    </Sheet>
  );
}

export function RecipientSheet({
  entry: { notice, recipient },
  onClose,
}: NoticeSheetProps): ReactNode {
  const saveEvents = useNoticeEvents();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(recipientSchema),
    defaultValues: recipient,
  });
  const dismissSheet = useSheetDismissal(formState.isDirty, onClose);
  const isForPolice = notice.notice_type === "police";
  const submitRecipient = handleSubmit(async (values) => {
    if (
      await saveEvents(
        [notice],
        { event_type: "addressed", ...values },
        "Address saved",
      )
    )
      onClose();
  });

  return (
    <Sheet
      title="Mailing address"
      onClose={dismissSheet}
      footer={
        <Button
          label="Save address"
          fill
          isLoading={formState.isSubmitting}
          onPress={submitRecipient}
        />
      }
    >
      <TextField
        control={control}
        name="recipient_name"
        label={isForPolice ? "Agency" : "Name"}
        autoCapitalize="words"
        autoComplete="off"
      />
      <TextField
        control={control}
        name="recipient_address"
        label="Address"
        placeholder="Street, city, state and ZIP code"
        hint={
          isForPolice
            ? "Remembered for this agency’s next notice."
            : "Use the debtor’s own address, not a workplace or a relative’s."
        }
        icon="location"
        wrapsText
        autoCapitalize="words"
        autoComplete="off"
        returnKeyType="done"
      />
    </Sheet>
  );
}

export function WaiverSheet({
  entry: { notice },
  onClose,
}: NoticeSheetProps): ReactNode {
  const saveEvents = useNoticeEvents();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(waiverSchema),
    defaultValues: { note: "" },
  });
  const dismissSheet = useSheetDismissal(formState.isDirty, onClose);
  const submitWaiver = handleSubmit(async (values) => {
    if (
      await saveEvents(
        [notice],
        { event_type: "waived", ...values },
        "Marked as not needed",
      )
    )
      onClose();
  });

  return (
    <Sheet
      title="Notice not needed"
      onClose={dismissSheet}
      footer={
        <Button
          label="Mark as not needed"
          fill
          isLoading={formState.isSubmitting}
          onPress={submitWaiver}
        />
      }
    >
      <TextField
        control={control}
        name="note"
        label="Reason"
        hint={AUDIENCE_HINTS.history}
        multiline
      />
    </Sheet>
  );
}
