/** Display text for the changes that a file makes to existing assignments. */
import { MAX_ADDRESSES_PER_ASSIGNMENT } from "@/constants/limits";
import { getUserName } from "@/lib/accounts/users";
import type { Assignment, User } from "@/lib/api/types";
import { STATUS_LABELS } from "@/lib/assignments/labels";
import { describeOutcome } from "@/lib/assignments/reopening";
import { formatTimePhrase } from "@/lib/format/dates";
import { formatCount, formatNumber, joinDetails } from "@/lib/format/text";
import type { ImportChange } from "@/lib/imports/importRequests";
import { ANSWER_GROUPS } from "@/lib/imports/statusAnswers";
import { FIELD_FORMATS } from "@/lib/timeline/describeFields";
import { describeOpenLegalDuties } from "@/lib/towing/noticeLabels";

const CHANGE_KIND_TITLES: Record<ImportChange["kind"], string> = {
  stop: "Stop · applied first",
  missing: "Missing from this file",
  details: "New details",
  vehicle: "Different vehicle",
  release: "Active again",
  reopening: "Closed, but active in the file",
  second_address: "New addresses",
};

/** The kinds that apply only if the manager selects them. */
const CHANGE_KIND_PROMPTS: Partial<Record<ImportChange["kind"], string>> = {
  missing: "check to close",
  vehicle: "check each one",
  release: "check each one",
  reopening: "check to reopen",
};

const IDENTIFIER_FIELDS = ["plate", "vin", "serial_number"];

export interface EditText {
  label: string;
  previousText: string;
  text: string;
  isIdentifier: boolean;
}

function describeEdit({
  field,
  value,
  previous_value,
}: ImportChange["edits"][number]): EditText {
  const { label = field, formatValue = String } = FIELD_FORMATS[field] ?? {};
  const isIdentifier = IDENTIFIER_FIELDS.includes(field);
  if (field === "notes") {
    // A file only appends to the notes.
    const text = String(value).replace(String(previous_value), "").trim();
    return {
      label: "Adds to the notes:",
      previousText: "",
      text,
      isIdentifier,
    };
  }
  const [text, previousText = ""] = [value, previous_value].map((item) =>
    item === null || item === ""
      ? undefined
      : formatValue(String(item), new Map()),
  );
  return { label, previousText, text: text ?? "none", isIdentifier };
}

export function describeEdits({ kind, edits }: ImportChange): EditText[] {
  if (kind !== "second_address") return edits.map(describeEdit);
  const values = new Map(edits.map(({ field, value }) => [field, value]));
  const type = values.get("address_type");
  return [
    {
      label:
        type === "home" || type === "work"
          ? `Adds ${type} address`
          : "Adds address",
      previousText: "",
      text: String(values.get("address_text")),
      isIdentifier: false,
    },
  ];
}

export function describeChangeContext(
  { kind, statuses }: ImportChange,
  assignment: Assignment | undefined,
  users: ReadonlyMap<string, User>,
): string {
  if (kind === "release") {
    const hold = assignment?.status_events.at(-1);
    if (hold?.to_status !== "OnHold") return "";
    const subject = hold.is_automatic
      ? "Held"
      : `${getUserName(users, hold.by)} held it`;
    return joinDetails(`${subject} ${formatTimePhrase(hold.at)}`, hold.note);
  }
  if (kind === "reopening")
    return assignment ? describeOutcome(assignment) : "";
  if (kind !== "stop" && kind !== "missing") return "";
  return joinDetails(
    statuses[0]?.label,
    assignment &&
      assignment.status !== "Open" &&
      STATUS_LABELS[assignment.status],
    assignment?.agent_id && `with ${getUserName(users, assignment.agent_id)}`,
  );
}

/** Empty unless the change closes an assignment with an open police call or notice. */
export function describeClosingWarning(
  { kind, statuses }: Pick<ImportChange, "kind" | "statuses">,
  assignment: Assignment | undefined,
): string {
  const isClosing =
    kind === "missing" ||
    (kind === "stop" &&
      statuses.some(
        ({ answer }) => answer && ANSWER_GROUPS[answer] === "close",
      ));
  return isClosing && assignment ? describeOpenLegalDuties(assignment) : "";
}

export function describeBlocker({ blocker }: ImportChange): string {
  switch (blocker) {
    case null:
      return "";
    case "changed_since_upload":
      return "Not applied: it was held or changed after you uploaded this file.";
    case "recovered_since_upload":
      return "Held instead: it was recovered after you uploaded this file. Call the client.";
    case "restricted":
      return "Stays on hold until a manager clears its restriction.";
    case "history_full":
      return "Not applied: this order’s history is full.";
    case "already_reopened":
      return "Not reopened: this account already has a new order.";
    case "vehicle_in_lot":
      return "Not reopened: the vehicle is still in your lot.";
    case "unsupported":
      return `Not added: an order holds ${MAX_ADDRESSES_PER_ASSIGNMENT} addresses at most.`;
  }
}

export function describeImportAction(
  changeCount: number,
  newCount: number,
): string {
  if (changeCount > 0) {
    return newCount > 0
      ? `Apply ${formatNumber(changeCount)} and add ${formatNumber(newCount)}`
      : `Apply ${formatCount(changeCount, "change")}`;
  }
  return newCount > 0
    ? `Import ${formatCount(newCount, "assignment")}`
    : "Finish with no changes";
}

export function getChangeKindTitle(
  kind: ImportChange["kind"],
  { isApplied }: { isApplied: boolean },
): string {
  return joinDetails(
    CHANGE_KIND_TITLES[kind],
    !isApplied && CHANGE_KIND_PROMPTS[kind],
  );
}
