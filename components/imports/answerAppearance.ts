import type { PillProps } from "@/components/ui/Pill";
import type { ImportChange, StatusAnswer } from "@/lib/imports/importRequests";
import {
  ANSWER_GROUP_LABELS,
  ANSWER_GROUPS,
  type AnswerGroup,
} from "@/lib/imports/statusAnswers";

const GROUP_APPEARANCE: Record<AnswerGroup, Omit<PillProps, "label">> = {
  active: { tone: "info", icon: "play" },
  hold: { tone: "danger", icon: "hand-left" },
  close: { tone: "neutral", icon: "archive" },
  skip: { tone: "neutral", icon: "remove-circle" },
};

export function getAnswerPill(answer: StatusAnswer): PillProps {
  const group = ANSWER_GROUPS[answer];
  return { label: ANSWER_GROUP_LABELS[group], ...GROUP_APPEARANCE[group] };
}

export function getChangePill({
  kind,
  statuses,
  is_applied,
}: ImportChange): PillProps | null {
  if (kind === "release")
    return {
      ...GROUP_APPEARANCE.active,
      label: is_applied ? "Released" : "Release",
    };
  if (kind === "reopening")
    return {
      ...GROUP_APPEARANCE.active,
      label: is_applied ? "Reopened" : "Reopen",
    };
  if (kind === "missing") return getAnswerPill("close_cancelled");
  const answer = statuses[0]?.answer;
  return kind === "stop" && answer ? getAnswerPill(answer) : null;
}
