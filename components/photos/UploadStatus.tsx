import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Flex";
import { IconTile } from "@/components/ui/IconTile";
import { Pill, type PillProps } from "@/components/ui/Pill";
import { ProgressBar } from "@/components/ui/Progress";
import { useSession } from "@/context/SessionContext";
import { useOfflineState } from "@/hooks/useOfflineState";
import type { Photo } from "@/lib/api/types";
import type { PhotoUpload } from "@/lib/store/types";

type UploadAppearance = Required<PillProps>;

function usePhotoUpload(photo: Photo): PhotoUpload | undefined {
  return useOfflineState((state) => state.photoUploads.get(photo.id));
}

/** Null once the server has the file. */
export function useUploadAppearance(photo: Photo): UploadAppearance | null {
  const upload = usePhotoUpload(photo);
  switch (upload?.upload_state) {
    case "queued":
      return { label: "Queued", icon: "time", tone: "warning" };
    case "uploading":
      return {
        label: `Sending ${Math.round(upload.progress * 100)}%`,
        icon: "cloud-upload",
        tone: "warning",
      };
    case "failed":
      return { label: "Failed", icon: "alert-circle", tone: "danger" };
    case undefined:
      return photo.remote_id
        ? null
        : { label: "Still to arrive", icon: "hourglass", tone: "warning" };
  }
}

export function UploadPill({ photo }: { photo: Photo }): ReactNode {
  const appearance = useUploadAppearance(photo);
  return (
    appearance && (
      <Row>
        <Pill {...appearance} />
      </Row>
    )
  );
}

/** For thumbnails too small for `UploadPill`. */
export function UploadIcon({ photo }: { photo: Photo }): ReactNode {
  const appearance = useUploadAppearance(photo);
  return (
    appearance && (
      <IconTile
        icon={appearance.icon}
        tone={appearance.tone}
        size={24}
        shape="circle"
      />
    )
  );
}

export function UploadProgressBar({ photo }: { photo: Photo }): ReactNode {
  const upload = usePhotoUpload(photo);
  if (upload?.upload_state !== "uploading") return null;
  return (
    <ProgressBar
      progress={upload.progress}
      color="warningFill"
      accessibilityLabel="Sending photo"
    />
  );
}

/** Shown only for a failed upload. */
export function UploadRetryButton({ photo }: { photo: Photo }): ReactNode {
  const session = useSession();
  if (usePhotoUpload(photo)?.upload_state !== "failed") return null;
  return (
    <Button
      label="Retry"
      accessibilityLabel="Retry upload"
      icon="refresh"
      variant="destructiveSecondary"
      size="small"
      onPress={() => session.retryPhotoUpload(photo.id)}
    />
  );
}
