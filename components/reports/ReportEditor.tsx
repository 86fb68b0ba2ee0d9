import { Stack } from "expo-router";
import type { ReactNode } from "react";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { FieldWorkNotice } from "@/components/assignments/FieldWorkNotice";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { SignedReportBanner } from "@/components/reports/SignedReportBanner";
import { BasicsStep } from "@/components/reports/steps/BasicsStep";
import { DamageStep } from "@/components/reports/steps/DamageStep";
import { PropertyStep } from "@/components/reports/steps/PropertyStep";
import { ReviewStep } from "@/components/reports/steps/ReviewStep";
import { Button } from "@/components/ui/Button";
import { Column } from "@/components/ui/Flex";
import { IconButton } from "@/components/ui/IconButton";
import { Pill } from "@/components/ui/Pill";
import { StepHeading } from "@/components/ui/StepHeading";
import { Text } from "@/components/ui/Text";
import {
  useReportEditor,
  type DraftStatus,
} from "@/hooks/reports/useReportEditor";
import { useLayout } from "@/hooks/useLayout";
import { describeAsset } from "@/lib/assignments/labels";
import type { ReportDraftReference } from "@/lib/evidence/reportDrafts";
import { STEP_INDEXES, STEP_TITLES } from "@/lib/evidence/reportForm";
import { joinDetails } from "@/lib/format/text";
import { getCurrentReport } from "@/lib/rules/recoveryGate";

/** From iOS 26 the back swipe covers the whole screen, and would compete with the slider. */
const SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

const DRAFT_BADGES: Record<DraftStatus, ReactNode> = {
  unchanged: undefined,
  saved: <Pill label="Draft saved" />,
  failed: <Pill label="Not saved" tone="danger" icon="alert-circle" />,
};

export function ReportEditor({
  assignment,
  draft,
}: AssignmentProps & { draft: ReportDraftReference }): ReactNode {
  const { hasLargeText } = useLayout();
  const {
    form,
    stepIndex,
    draftStatus,
    openStep,
    openNextStep,
    submitReport,
    deleteReport,
  } = useReportEditor(assignment, draft);
  const currentReport = getCurrentReport(assignment);
  const isCorrection = currentReport && currentReport.id !== draft.reportId;
  return (
    <Screen
      title="Condition Report"
      navigationButton="close"
      badge={DRAFT_BADGES[draftStatus]}
      footer={
        <>
          {stepIndex > STEP_INDEXES.basics && (
            <Button
              label="Back"
              icon="chevron-back"
              variant="secondary"
              fill={hasLargeText}
              onPress={() => openStep(stepIndex - 1)}
            />
          )}
          {stepIndex < STEP_INDEXES.review ? (
            <Button
              label={`Next: ${STEP_TITLES[stepIndex + 1]}`}
              fill
              onPress={openNextStep}
            />
          ) : (
            <Button
              label="Submit report"
              icon="lock-closed"
              fill
              onPress={submitReport}
            />
          )}
        </>
      }
    >
      <Stack.Screen options={SCREEN_OPTIONS} />
      <ScrollContent key={stepIndex}>
        <FieldWorkNotice assignment={assignment} />
        <Column gap={0}>
          <StepHeading
            titles={STEP_TITLES}
            stepIndex={stepIndex}
            accessory={
              <IconButton
                icon="trash-outline"
                color="secondaryText"
                accessibilityLabel="Delete draft"
                onPress={deleteReport}
              />
            }
          />
          <Text variant="caption">
            {joinDetails(
              isCorrection && "Correction",
              assignment.case_number,
              describeAsset(assignment),
            )}
          </Text>
        </Column>
        {stepIndex < STEP_INDEXES.review && (
          <SignedReportBanner assignment={assignment} form={form} />
        )}
        {stepIndex === STEP_INDEXES.basics && (
          <BasicsStep control={form.control} />
        )}
        {stepIndex === STEP_INDEXES.damage && (
          <DamageStep
            assignment={assignment}
            reportId={draft.reportId}
            control={form.control}
          />
        )}
        {stepIndex === STEP_INDEXES.property && (
          <PropertyStep control={form.control} />
        )}
        {stepIndex === STEP_INDEXES.review && (
          <ReviewStep
            assignment={assignment}
            form={form}
            onEditStep={openStep}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
