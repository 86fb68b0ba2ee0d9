/** The answers that a manager can give for a status in a client's file. */
import {
  CLOSE_REASON_LABELS,
  RESTRICTION_KIND_LABELS,
} from "@/lib/assignments/labels";
import { createOptions, type Option } from "@/lib/forms/options";
import type { ImportStatus, StatusAnswer } from "@/lib/imports/importRequests";

export type AnswerGroup = "active" | "hold" | "close" | "skip";
/** The manager's own choices, by status id. */
export type ChosenAnswers = Record<string, StatusAnswer>;

export const ANSWER_GROUP_LABELS: Record<AnswerGroup, string> = {
  active: "Work it",
  hold: "Hold",
  close: "Close",
  skip: "Leave out",
};

export const ANSWER_GROUPS: Record<StatusAnswer, AnswerGroup> = {
  active: "active",
  skip: "skip",
  hold: "hold",
  bankruptcy: "hold",
  military_service: "hold",
  tribal_land: "hold",
  other_legal: "hold",
  close_cancelled: "close",
  close_paid: "close",
  close_other: "close",
};

export const REASON_OPTIONS: Partial<
  Record<AnswerGroup, Option<StatusAnswer>[]>
> = {
  hold: [
    {
      value: "hold",
      label: "Client’s request",
      description: "Any manager can release it",
    },
    ...createOptions(RESTRICTION_KIND_LABELS).map((option) => ({
      ...option,
      description: "Stays on hold until a manager clears it",
    })),
  ],
  close: [
    {
      value: "close_cancelled",
      label: CLOSE_REASON_LABELS.cancelled_by_client,
    },
    { value: "close_paid", label: CLOSE_REASON_LABELS.paid },
    { value: "close_other", label: CLOSE_REASON_LABELS.other },
  ],
};

/** A hidden row may only be filtered out, which says nothing about its order. */
export function listGroupOptions({
  source,
}: ImportStatus): Option<AnswerGroup>[] {
  return createOptions(ANSWER_GROUP_LABELS).filter(
    ({ value }) => value !== "skip" || source === "hidden_row",
  );
}

export function getAnswer(
  status: ImportStatus,
  chosenAnswers: ChosenAnswers,
): StatusAnswer | null {
  return chosenAnswers[status.id] ?? status.answer ?? status.suggestion;
}

/** Keeps a known reason, so that choosing Hold for "Ch 13" again is still a bankruptcy. */
export function getDefaultAnswer(
  { answer, suggestion }: ImportStatus,
  group: AnswerGroup,
): StatusAnswer {
  return (
    [answer, suggestion].find(
      (value) => value && ANSWER_GROUPS[value] === group,
    ) ?? (group === "close" ? "close_cancelled" : group)
  );
}

export function listAnswers(
  statuses: ImportStatus[],
  chosenAnswers: ChosenAnswers,
): { id: string; answer: StatusAnswer }[] {
  return statuses.flatMap((status) => {
    const answer = getAnswer(status, chosenAnswers);
    return answer ? { id: status.id, answer } : [];
  });
}
