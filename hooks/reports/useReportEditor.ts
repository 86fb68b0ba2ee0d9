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
  hasUnqueuedChanges,
} from "@/lib/evidence/reportContent";
import {
  isLocalDraftOutdated,
  isReportSubmitted,
  type ReportDraftReference,
} from "@/lib/evidence/reportDrafts";
import {
  reportFormSchema,
  type ReportFormValues,
} from "@/lib/evidence/reportForm";
import { canDeleteReport } from "@/lib/rules/statusRules";

const SUBMIT_PROMPT = {
  title: "Submit this report?",
  message:
    "A submitted report is locked. To correct it later, you submit another one.",
  confirmLabel: "Submit",
  cancelLabel: "Keep editing",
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
  const form = useDraftForm<ReportFormValues, ReportFormValues>({
    draftKey,
    schema: reportFormSchema,
    getDefaultValues: () => createReportFormValues(assignment, reportId),
    canRestoreDraft: (values) =>
      values.id === reportId &&
      !isLocalDraftOutdated(
        assignment,
        values,
        session.store.getState().queuedOperations,
      ),
    onDraftWrite: setDraftStatus,
  });
  const stepIndex = useWatch({ control: form.control, name: "stepIndex" });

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
      await session.enqueueOperations([
        buildReportSave(assignment, values, "draft"),
      ]);
      form.setValue("baseContent", getFormContent(assignment, values));
    });
  }

  usePreventRemove(true, async ({ data }) => {
    if (
      (await enqueueDraft()) ||
      (await requestConfirmation(LEAVE_UNSAVED_PROMPT))
    ) {
      navigation.dispatch(data.action);
    }
  });

  async function openStep(newStepIndex: number): Promise<void> {
    if (await enqueueDraft()) form.setValue("stepIndex", newStepIndex);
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
      session.drafts.deleteDraft(draftKey),
      session.drafts.deleteDraft(getDamageDraftKey(reportId)),
    ]);
  }

  async function confirmAndSubmit(values: ReportFormValues): Promise<void> {
    if (isFinishedRef.current || !(await requestConfirmation(SUBMIT_PROMPT)))
      return;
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
