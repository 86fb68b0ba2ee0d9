import { useLocalSearchParams } from "expo-router";
import { useEffect, useEffectEvent, useRef, type RefObject } from "react";
import { useWatch, type UseFormReturn } from "react-hook-form";
import type { View } from "react-native";

import { useAdapters } from "@/context/AdaptersContext";
import { useSession } from "@/context/SessionContext";
import { useSignatureImage } from "@/hooks/signatures/useSignatureImage";
import { useFormScreen } from "@/hooks/useFormScreen";
import { useCurrentUser } from "@/hooks/useOfflineState";
import type { Assignment } from "@/lib/api/types";
import {
  getDefaultSignerName,
  getSignatureDraftKey,
  signatureFormSchema,
  signatureParametersSchema,
  type SignatureFormValues,
  type SignerRole,
} from "@/lib/evidence/signatures";

interface SignatureForm {
  form: UseFormReturn<SignatureFormValues>;
  submitForm(): Promise<void>;
}

/** `canvasRef` names the view whose snapshot becomes the signature's image. */
export function useSignatureForm(
  assignment: Assignment,
  canvasRef: RefObject<View | null>,
): SignatureForm {
  const session = useSession();
  const user = useCurrentUser();
  const { generateId } = useAdapters();
  const storeImage = useSignatureImage(assignment.id, canvasRef);
  const { signatureId, role } = signatureParametersSchema.parse(
    useLocalSearchParams(),
  );
  const { form, submitForm } = useFormScreen<
    SignatureFormValues,
    SignatureFormValues
  >({
    draftKey: getSignatureDraftKey(assignment.id, role),
    schema: signatureFormSchema,
    getDefaultValues: () => ({
      id: generateId(),
      signer_role: role,
      signer_name: getDefaultSignerName(role, assignment, user),
      strokes: [],
      image_photo_id: null,
    }),
    saveValues: saveSignature,
    successMessage: "Signature saved",
  });

  async function saveSignature(values: SignatureFormValues): Promise<void> {
    const signedAt = new Date().toISOString();
    const imagePhotoId = values.image_photo_id ?? (await storeImage(signedAt));
    form.setValue("image_photo_id", imagePhotoId);
    await session.enqueueOperations([
      {
        table: "signatures",
        op: "create",
        record_id: signatureId ?? values.id,
        payload: {
          assignment_id: assignment.id,
          signer_name: values.signer_name,
          signer_role: values.signer_role,
          image_photo_id: imagePhotoId,
          signed_at: signedAt,
          is_for_report: signatureId !== undefined,
        },
      },
    ]);
  }

  const signerRole = useWatch({ control: form.control, name: "signer_role" });
  const previousRoleRef = useRef(signerRole);
  const replacePrefilledName = useEffectEvent((newRole: SignerRole) => {
    const previousRole = previousRoleRef.current;
    previousRoleRef.current = newRole;
    const name = form.getValues("signer_name");
    const isTyped =
      name !== "" &&
      name !== getDefaultSignerName(previousRole, assignment, user);
    if (newRole === previousRole || isTyped) return;
    form.setValue(
      "signer_name",
      getDefaultSignerName(newRole, assignment, user),
    );
    form.clearErrors("signer_name");
  });
  useEffect(() => replacePrefilledName(signerRole), [signerRole]);

  return { form, submitForm };
}
