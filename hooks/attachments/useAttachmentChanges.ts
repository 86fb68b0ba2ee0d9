import * as ImagePicker from "expo-image-picker";
import { useState } from "react";

import { MAX_ATTACHMENT_BYTES } from "@/constants/limits";
import { PHOTO_MAX_EDGE_PX } from "@/constants/sync";
import { useAdapters } from "@/context/AdaptersContext";
import { useSession } from "@/context/SessionContext";
import { useConfirmation } from "@/hooks/useConfirmation";
import { useCurrentUser } from "@/hooks/useOfflineState";
import { useToast } from "@/hooks/useToast";
import { useWriteRequest } from "@/hooks/useWriteRequest";
import type { Assignment, Attachment } from "@/lib/api/types";
import {
  describeAttachmentError,
  FILE_TOO_LARGE_MESSAGE,
  removeAttachment,
  uploadAttachment,
} from "@/lib/assignments/attachments";
import type { UploadFile } from "@/lib/device/adapters";
import { getCachedFileDirectory } from "@/lib/store/erasure";

const PICKER_FAILURE_MESSAGES = {
  pdf: "Couldn’t open that file. Save it to this device and try again.",
  gallery: "Couldn’t open that photo. Check your free space and try again.",
  camera: "Couldn’t use the camera. Allow it in Settings, or choose a photo.",
};

type AttachmentSource = keyof typeof PICKER_FAILURE_MESSAGES;

interface AttachmentChanges {
  isPending: boolean;
  /** From 0 to 1. Null unless an upload is running. */
  uploadProgress: number | null;
  attachFile(source: AttachmentSource): Promise<void>;
  requestRemoval(attachment: Attachment): Promise<void>;
}

export function useAttachmentChanges(
  assignment: Assignment,
): AttachmentChanges {
  const { documents, photoFiles } = useAdapters();
  const { syncNow } = useSession();
  const user = useCurrentUser();
  const showToast = useToast();
  const requestConfirmation = useConfirmation();
  const [uploadProgress, setUploadProgress] = useState<number | null>(null);
  const jpegPath = `${getCachedFileDirectory(user.id)}/${assignment.id}.jpg`;
  const { runRequest, isPending } = useWriteRequest(async () => {
    await syncNow();
    setUploadProgress(null);
    await photoFiles.deleteFile(jpegPath);
  }, describeAttachmentError);

  async function pickPdf(): Promise<UploadFile | undefined> {
    const document = await documents.pickPdf();
    if ((document?.byteCount ?? 0) <= MAX_ATTACHMENT_BYTES)
      return document?.file;
    showToast({ message: FILE_TOO_LARGE_MESSAGE, tone: "danger" });
    return undefined;
  }

  async function pickPhoto(
    isFromCamera: boolean,
  ): Promise<UploadFile | undefined> {
    // Without the permission, launchCameraAsync rejects.
    if (isFromCamera) await ImagePicker.requestCameraPermissionsAsync();
    const { assets } = await (isFromCamera
      ? ImagePicker.launchCameraAsync()
      : ImagePicker.launchImageLibraryAsync({
          shouldDownloadFromNetwork: true,
        }));
    const uri = assets?.[0]?.uri;
    if (!uri) return undefined;
    await photoFiles.saveJpeg(uri, jpegPath, PHOTO_MAX_EDGE_PX);
    await photoFiles.deleteTemporaryFile(uri);
    return photoFiles.getUploadFile(jpegPath);
  }

  function uploadFile(file: UploadFile): void {
    setUploadProgress(0);
    runRequest({
      async sendRequest(api) {
        // The server does not have an assignment whose creation is still queued.
        if (assignment.change_sequence === 0) await syncNow();
        await uploadAttachment(api, assignment.id, file, setUploadProgress);
      },
      successMessage: "Order attached",
      errorTitle: "Not attached",
      unknownOutcomeMessage:
        "The server didn’t confirm this. If the new order doesn’t appear, attach it again.",
    });
  }

  return {
    isPending,
    uploadProgress,
    async attachFile(source) {
      try {
        const file = await (source === "pdf"
          ? pickPdf()
          : pickPhoto(source === "camera"));
        if (file) uploadFile(file);
      } catch (error) {
        console.info(`Cannot pick an attachment from source ${source}`, error);
        showToast({ message: PICKER_FAILURE_MESSAGES[source], tone: "danger" });
      }
    },
    async requestRemoval(attachment) {
      const isConfirmed = await requestConfirmation({
        title: "Remove the attached order?",
        message:
          "The agent can no longer show it. This doesn’t stop the recovery: for that, put the assignment on hold.",
        confirmLabel: "Remove file",
        isDestructive: true,
      });
      if (!isConfirmed) return;
      runRequest({
        sendRequest: (api) => removeAttachment(api, attachment),
        successMessage: "File removed",
        errorTitle: "Not removed",
        unknownOutcomeMessage:
          "The server didn’t confirm this. If the file stays, remove it again.",
      });
    },
  };
}
