import { useEffect, type RefObject } from "react";
import { useWatch, type UseFormReturn } from "react-hook-form";
import type { View } from "react-native";

import { useAdapters } from "@/context/AdaptersContext";
import { useSession } from "@/context/SessionContext";
import { useSignatureImage } from "@/hooks/signatures/useSignatureImage";
import { useFormScreen } from "@/hooks/useFormScreen";
import { useToast } from "@/hooks/useToast";
import type { Assignment, Company } from "@/lib/api/types";
import {
  buildSurrenderStatement,
  getSurrenderDraftKey,
  surrenderFormSchema,
  type SurrenderFormValues,
} from "@/lib/evidence/surrenderForm";

interface SurrenderForm {
  form: UseFormReturn<SurrenderFormValues>;
  statement: string;
  submitForm(): Promise<void>;
}

/** A change of the statement, by an answer or by a pull, erases the drawn signature. */
export function useSurrenderForm(
  assignment: Assignment,
  company: Company,
  canvasRef: RefObject<View | null>,
): SurrenderForm {
  const session = useSession();
  const showToast = useToast();
  const { generateId } = useAdapters();
  const storeImage = useSignatureImage(assignment.id, canvasRef);
  const { form, submitForm } = useFormScreen<
    SurrenderFormValues,
    SurrenderFormValues
  >({
    draftKey: getSurrenderDraftKey(assignment.id),
    schema: surrenderFormSchema,
    getDefaultValues: () => ({
      id: generateId(),
      key_count: null,
      property_state: null,
      signer_name: assignment.debtor_name,
      signed_statement: "",
      strokes: [],
      image_photo_id: null,
    }),
    hasUserInput: (values) =>
      Boolean(values.key_count ?? values.property_state),
    saveValues: saveForm,
    successMessage: "Surrender form saved",
  });
  const { control, getValues, setValue } = form;
  const [key_count, property_state] = useWatch({
    control,
    name: ["key_count", "property_state"],
  });
  const statement = buildSurrenderStatement(assignment, company, {
    key_count,
    property_state,
  });

  useEffect(() => {
    if (getValues("signed_statement") === statement) return;
    if (getValues("strokes").length > 0) {
      setValue("strokes", []);
      showToast({
        message: "The statement changed. Ask them to sign again.",
        tone: "warning",
      });
    }
    setValue("signed_statement", statement);
  }, [getValues, setValue, showToast, statement]);

  async function saveForm(values: SurrenderFormValues): Promise<void> {
    const signedAt = new Date().toISOString();
    const imagePhotoId = values.image_photo_id ?? (await storeImage(signedAt));
    setValue("image_photo_id", imagePhotoId);
    await session.enqueueOperations([
      {
        table: "signatures",
        op: "create",
        record_id: values.id,
        payload: {
          assignment_id: assignment.id,
          signer_name: values.signer_name,
          signer_role: "debtor",
          image_photo_id: imagePhotoId,
          signed_at: signedAt,
          surrender_statement: values.signed_statement,
        },
      },
    ]);
  }

  return { form, statement, submitForm };
}
