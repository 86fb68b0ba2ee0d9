import type { ReactNode } from "react";
import { useWatch, type UseFormReturn } from "react-hook-form";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import {
  formatFields,
  getOutdatedSignatureIds,
} from "@/lib/evidence/reportContent";
import type { ReportFormValues } from "@/lib/evidence/reportForm";

/** Warns that a change detaches the draft's signatures, and offers to undo it. */
export function SignedReportBanner({
  assignment,
  form,
}: AssignmentProps & { form: UseFormReturn<ReportFormValues> }): ReactNode {
  const { control } = form;
  const baseContent = useWatch({ control, name: "baseContent" });
  const isChanged = useWatch({
    control,
    compute: (values: ReportFormValues) =>
      getOutdatedSignatureIds(assignment, values).length > 0,
  });
  const signerNames = assignment.signatures
    .filter(({ id }) => baseContent.signature_ids.includes(id))
    .map(({ signer_name }) => signer_name);
  if (signerNames.length === 0) return null;

  return (
    <Banner
      tone="warning"
      title={`Signed by ${signerNames.join(", ")}`}
      message="If you change the report, they have to sign again."
    >
      {/* Always shown, so that the first change does not move the field being edited. */}
      <Button
        label="Undo changes"
        icon="arrow-undo"
        variant="surface"
        size="small"
        disabled={!isChanged}
        onPress={() =>
          form.reset({ ...form.getValues(), ...formatFields(baseContent) })
        }
      />
    </Banner>
  );
}
