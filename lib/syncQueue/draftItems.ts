/** The unfinished forms that the sync queue lists. */
import type { Assignment } from "@/lib/api/types";
import { getDamageDraftKey } from "@/lib/evidence/damage";
import { findReport } from "@/lib/evidence/reportContent";
import type { UserSession } from "@/lib/session/types";
import { findFormName, type FormName } from "@/lib/store/draftStore";
import type { OfflineState } from "@/lib/store/types";

/** `subpath` leads from the assignment to the form, if it has a screen without parameters. */
const FORMS: Record<FormName, { title: string; subpath: string }> = {
  assignment: { title: "Assignment", subpath: "/edit" },
  attempt: { title: "Attempt", subpath: "/attempt" },
  incident: { title: "Incident", subpath: "/incident" },
  check_in: { title: "Check-in", subpath: "/lot" },
  handover: { title: "Handover", subpath: "/handover" },
  inventory: { title: "Property inventory", subpath: "/inventory" },
  move: { title: "Move in the lot", subpath: "/lot?event=move" },
  new_report: { title: "Condition report", subpath: "/report" },
  notes: { title: "Notes", subpath: "" },
  police_notification: { title: "Police notification", subpath: "/police" },
  property_disposition: { title: "Property handover", subpath: "/property" },
  recovery: { title: "Recovery", subpath: "/recover" },
  release_authorization: {
    title: "Release authorization",
    subpath: "/release-authorization",
  },
  report: { title: "Condition report", subpath: "/report" },
  signature: { title: "Signature", subpath: "" },
  transfer: { title: "Transfer", subpath: "/lot?event=transfer" },
  surrender_form: { title: "Surrender form", subpath: "/surrender" },
};

export interface DraftItem {
  key: string;
  title: string;
  subjectLabel: string;
  /** Null once the draft's assignment has left the phone. */
  path: `/assignments/${string}` | null;
}

function findAssignment(
  recordId: string,
  assignments: OfflineState["assignments"],
): Assignment | undefined {
  return (
    assignments.get(recordId) ??
    [...assignments.values()].find((assignment) =>
      findReport(assignment, recordId),
    )
  );
}

export function listDraftItems({
  formDraftKeys,
  assignments,
}: Pick<OfflineState, "formDraftKeys" | "assignments">): DraftItem[] {
  return formDraftKeys.flatMap((key): DraftItem[] => {
    const formName = findFormName(key);
    const [, recordId] = key.split(":");
    if (!formName || !recordId) return [];
    if (recordId === "new")
      return [
        {
          key,
          title: "New assignment",
          subjectLabel: "",
          path: "/assignments/new",
        },
      ];
    const { title, subpath } = FORMS[formName];
    const assignment = findAssignment(recordId, assignments);
    return [
      {
        key,
        title,
        subjectLabel: assignment?.case_number ?? "",
        path: assignment ? `/assignments/${assignment.id}${subpath}` : null,
      },
    ];
  });
}

/** Also deletes the draft's unqueued photo and, for a report, its open damage item. */
export async function discardDraft(
  { drafts, draftPhotos }: UserSession,
  draftKey: string,
): Promise<void> {
  const recordId = drafts.getDraft<{ id?: string }>(draftKey)?.id;
  const keys = recordId ? [getDamageDraftKey(recordId), draftKey] : [draftKey];
  for (const key of keys) {
    await draftPhotos.deleteFormPhotos(key);
    await drafts.deleteDraft(key);
  }
}
