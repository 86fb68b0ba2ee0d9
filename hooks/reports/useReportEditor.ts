import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useRef, useState } from "react";
import { useWatch, type UseFormReturn } from "react-hook-form";

import { useSession } from "@/context/SessionContext";
import { useConfirmation } from "@/hooks/useConfirmation";
import { useDraftForm } from "@/hooks/useDraftForm";
import { useGoBack } from "@/hooks/useGoBack";
import { useLocalWrite } from "@/hooks/useSave";
import type { Assignment } from "@/lib/api/types";
import { getDamageDraftKey } from "@/lib/evidence/damage";
import {
  buildReportDeletion,
  buildReportSave,
  createReportFormValues,
  findReport,
  getFormContent,
  getOutdatedSignatureIds,
  hasUnqueuedChanges,
  isSignedContentChanged,
} from "@/lib/evidence/reportContent";
import {
  isReportSubmitted,
  restoreReportDraft,
  type ReportDraftReference,
} from "@/lib/evidence/reportDrafts";
import {
  reportFormSchema,
  type ReportFormValues,
} from "@/lib/evidence/reportForm";
import { getSignatureDraftKey } from "@/lib/evidence/signatures";
import { getCurrentReport } from "@/lib/rules/recoveryGate";
import { canDeleteReport } from "@/lib/rules/statusRules";

const SUBMIT_PROMPT = {
  title: "Submit this report?",
  message:
    "A submitted report is locked. To change it later, you submit a correction.",
  confirmLabel: "Submit",
  cancelLabel: "Keep editing",
};

const CORRECTION_PROMPT = {
  ...SUBMIT_PROMPT,
  title: "Submit this correction?",
  message:
    "It becomes the current report. The earlier one is kept, and marked as replaced.",
};

const SIGNED_CHANGE_PROMPT = {
  title: "Change a signed report?",
  message:
    "A signature counts only for what was signed. Everyone who signed will have to sign again.",
  confirmLabel: "Remove signatures",
  cancelLabel: "Keep editing",
  isDestructive: true,
};

const DELETE_PROMPT = {
  title: "Delete this draft?",
  message: "Its photos and signatures stay on the assignment.",
  confirmLabel: "Delete",
  isDestructive: true,
};

const LEAVE_UNSAVED_PROMPT = {
  title: "Leave without saving?",
  message:
    "Your latest changes couldn’t be saved, and may be lost when the app closes.",
  confirmLabel: "Leave",
  cancelLabel: "Keep editing",
  isDestructive: true,
};

/** `unchanged` until the draft is known to be stored, or a write has failed. */
export type DraftStatus = "unchanged" | "saved" | "failed";

interface ReportEditor {
  form: UseFormReturn<ReportFormValues>;
  stepIndex: number;
  draftStatus: DraftStatus;
  openStep(stepIndex: number): Promise<void>;
  openNextStep(): Promise<void>;
  submitReport(): Promise<void>;
  deleteReport(): Promise<void>;
}

/** Typing writes the local draft. Leaving a step or the screen queues one operation. */
export function useReportEditor(
  assignment: Assignment,
  { reportId, draftKey }: ReportDraftReference,
): ReportEditor {
  const session = useSession();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const requestConfirmation = useConfirmation();
  const runLocalWrite = useLocalWrite();
  const isFinishedRef = useRef(false);
  const [draftStatus, setDraftStatus] = useState<DraftStatus>("unchanged");
  const { form, deleteDraft } = useDraftForm<
    ReportFormValues,
    ReportFormValues
  >({
    draftKey,
    schema: reportFormSchema,
    getDefaultValues: () => createReportFormValues(assignment, reportId),
    restoreDraft: (draft) =>
      draft.id === reportId
        ? restoreReportDraft(
            assignment,
            draft,
            session.store.getState().queuedOperations,
          )
        : null,
    onDraftWrite: setDraftStatus,
  });
  const stepIndex = useWatch({ control: form.control, name: "stepIndex" });

  async function confirmSignedChange(): Promise<boolean> {
    return (
      isFinishedRef.current ||
      getOutdatedSignatureIds(assignment, form.getValues()).length === 0 ||
      requestConfirmation(SIGNED_CHANGE_PROMPT)
    );
  }

  /** Resolves to false when there are changes that could not be queued. */
  async function enqueueDraft(): Promise<boolean> {
    const values = form.getValues();
    if (
      isFinishedRef.current ||
      isReportSubmitted(assignment, reportId) ||
      !hasUnqueuedChanges(assignment, values)
    ) {
      return true;
    }
    return runLocalWrite(async () => {
      // Strokes that a process kill left unsaved were drawn for the earlier content.
      if (isSignedContentChanged(assignment, values)) {
        for (const role of ["agent", "debtor"] as const)
          await session.drafts.deleteDraft(
            getSignatureDraftKey(assignment.id, role),
          );
      }
      await session.enqueueOperations([
        buildReportSave(assignment, values, "draft"),
      ]);
      const content = getFormContent(assignment, values);
      form.setValue("signature_ids", content.signature_ids);
      form.setValue("baseContent", content);
    });
  }

  usePreventRemove(true, async ({ data }) => {
    if (!(await confirmSignedChange())) return;
    if (
      (await enqueueDraft()) ||
      (await requestConfirmation(LEAVE_UNSAVED_PROMPT))
    ) {
      navigation.dispatch(data.action);
    }
  });

  async function openStep(newStepIndex: number): Promise<void> {
    if ((await confirmSignedChange()) && (await enqueueDraft()))
      form.setValue("stepIndex", newStepIndex);
  }

  async function finishEditing(
    write: () => Promise<void>,
    successMessage: string,
  ): Promise<void> {
    if (isFinishedRef.current || !(await runLocalWrite(write, successMessage)))
      return;
    isFinishedRef.current = true;
    goBack();
    await Promise.all([
      deleteDraft(),
      session.drafts.deleteDraft(getDamageDraftKey(reportId)),
      session.draftPhotos.deletePhoto(getDamageDraftKey(reportId)),
    ]);
  }

  async function confirmAndSubmit(values: ReportFormValues): Promise<void> {
    const prompt = getCurrentReport(assignment)
      ? CORRECTION_PROMPT
      : SUBMIT_PROMPT;
    if (isFinishedRef.current || !(await requestConfirmation(prompt))) return;
    await finishEditing(
      () =>
        session.enqueueOperations([
          buildReportSave(assignment, values, "submitted"),
        ]),
      "Report submitted",
    );
  }

  async function deleteReport(): Promise<void> {
    if (!(await requestConfirmation(DELETE_PROMPT))) return;
    const report = findReport(assignment, reportId);
    await finishEditing(async () => {
      if (report && canDeleteReport(session.store.getState().user, report))
        await session.enqueueOperations([buildReportDeletion(report)]);
    }, "Draft deleted");
  }

  return {
    form,
    stepIndex,
    draftStatus,
    openStep,
    openNextStep: () => form.handleSubmit(() => openStep(stepIndex + 1))(),
    submitReport: () => form.handleSubmit(confirmAndSubmit)(),
    deleteReport,
  };
}
