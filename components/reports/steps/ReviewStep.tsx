import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useWatch, type UseFormReturn } from "react-hook-form";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { ReportSummary } from "@/components/reports/ReportSummary";
import { SignaturesCard } from "@/components/signatures/SignaturesCard";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { MAX_SIGNATURES_PER_REPORT } from "@/constants/limits";
import { useAdapters } from "@/context/AdaptersContext";
import { getFormContent } from "@/lib/evidence/reportContent";
import type { ReportFormValues } from "@/lib/evidence/reportForm";
import { getAgentSignatures } from "@/lib/rules/recoveryGate";
import { isRemoved } from "@/lib/rules/statusRules";

interface ReviewStepProps extends AssignmentProps {
  form: UseFormReturn<ReportFormValues>;
  onEditStep(stepIndex: number): void;
}

export function ReviewStep({
  assignment,
  form,
  onEditStep,
}: ReviewStepProps): ReactNode {
  const router = useRouter();
  const { generateId } = useAdapters();
  const reservedIds = useWatch({
    control: form.control,
    name: "signature_ids",
  });
  const content = getFormContent(assignment, {
    ...form.getValues(),
    signature_ids: reservedIds,
  });

  /** The id is reserved first, so that the link survives a restart on the Signature screen. */
  function addSignature(): void {
    const signatureId = generateId();
    const hasAgentSigned = getAgentSignatures(assignment).some(({ id }) =>
      reservedIds.includes(id),
    );
    form.setValue("signature_ids", [...reservedIds, signatureId]);
    router.push(
      `/assignments/${assignment.id}/signature?signatureId=${signatureId}&role=${hasAgentSigned ? "debtor" : "agent"}`,
    );
  }

  return (
    <>
      <ReportSummary
        assignment={assignment}
        content={content}
        isComplete
        onEditStep={onEditStep}
      />
      <SignaturesCard
        assignment={assignment}
        signatureIds={content.signature_ids}
        onRemove={(signatureId) =>
          form.setValue(
            "signature_ids",
            reservedIds.filter((id) => id !== signatureId),
          )
        }
      />
      {content.signature_ids.length < MAX_SIGNATURES_PER_REPORT ? (
        <Button
          label="Add a signature (optional)"
          icon="add"
          variant="dashed"
          disabled={isRemoved(assignment)}
          onPress={addSignature}
        />
      ) : (
        <Banner
          tone="neutral"
          title={`A report holds up to ${MAX_SIGNATURES_PER_REPORT} signatures.`}
        />
      )}
    </>
  );
}
