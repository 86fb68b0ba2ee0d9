/** The times of a hold alert's delivery, as managers see them. */
import { clamp } from "date-fns/clamp";
import { isSameDay } from "date-fns/isSameDay";
import orderBy from "lodash/orderBy";

import type { HoldAlert } from "@/lib/api/types";
import { formatDateTime, formatTime } from "@/lib/format/dates";
import { toDisplayDate, type Instant } from "@/lib/format/displayTimeZone";
import type { OfflineState } from "@/lib/store/types";
import { hasSmsFailed } from "@/lib/towing/holdAlerts";

/** Every alert of the assignment, the latest first. */
export function listAlertHistory(
  holdAlerts: OfflineState["holdAlerts"],
  assignmentId: string,
): HoldAlert[] {
  return orderBy(
    [...holdAlerts.values()].filter(
      ({ assignment_id }) => assignment_id === assignmentId,
    ),
    ({ created_at }) => Date.parse(created_at),
    "desc",
  );
}

/** `acknowledged_at` is from the agent's clock, so the server's times bound it. */
export function getAcknowledgementTime({
  created_at,
  stored_at,
  acknowledged_at,
  acknowledgement_received_at,
}: HoldAlert): Date | null {
  if (acknowledged_at === null) return null;
  return clamp(acknowledged_at, {
    start: stored_at ?? created_at,
    end: acknowledgement_received_at ?? acknowledged_at,
  });
}

export function describeAlertTimes(
  alert: HoldAlert,
): { label: string; value: string }[] {
  const { created_at, manager_sms_sent_at } = alert;
  const isPending = !alert.acknowledged_at && !alert.superseded_at;

  function formatStepTime(instant: Instant): string {
    return isSameDay(toDisplayDate(instant), toDisplayDate(created_at))
      ? formatTime(instant, { hasSeconds: true })
      : formatDateTime(instant);
  }

  function describeStep(instant: Instant | null, skippedText: string): string {
    if (instant) return formatStepTime(instant);
    return isPending ? "Not yet" : skippedText;
  }

  return [
    { label: "Created", value: formatStepTime(created_at) },
    {
      label: "On their phone",
      value: describeStep(alert.stored_at, "Not reported"),
    },
    {
      label: "Texted",
      value: hasSmsFailed(alert)
        ? "Failed"
        : describeStep(alert.sms_sent_at, "No"),
    },
    {
      label: "Acknowledged",
      value: describeStep(getAcknowledgementTime(alert), "No"),
    },
    ...(manager_sms_sent_at
      ? [
          {
            label: "Managers texted",
            value: formatStepTime(manager_sms_sent_at),
          },
        ]
      : []),
  ];
}
