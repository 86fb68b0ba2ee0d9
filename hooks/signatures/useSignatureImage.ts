import type { RefObject } from "react";
import type { View } from "react-native";
import { captureRef, releaseCapture } from "react-native-view-shot";

import { useSession } from "@/context/SessionContext";

/** Returns `storeImage`, which queues a snapshot of `canvasRef` and resolves to its photo id. */
export function useSignatureImage(
  assignmentId: string,
  canvasRef: RefObject<View | null>,
): (signedAt: string) => Promise<string> {
  const session = useSession();
  return async function storeImage(signedAt) {
    // Full quality, because addPhoto compresses it again.
    const imageUri = await captureRef(canvasRef, { format: "jpg", quality: 1 });
    try {
      return await session.addPhoto(imageUri, {
        assignment_id: assignmentId,
        photo_type: "signature",
        taken_at: signedAt,
      });
    } finally {
      releaseCapture(imageUri);
    }
  };
}
