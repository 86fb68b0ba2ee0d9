import type { ReactNode } from "react";

import { ActionBanner } from "@/components/ui/ActionBanner";
import { useSession } from "@/context/SessionContext";
import { useLocalWrite } from "@/hooks/useSave";
import { formatNumber } from "@/lib/format/text";
import type { PhotoFile } from "@/lib/store/types";

export function OrphanedPhotosBanner({
  photos,
}: {
  photos: PhotoFile[];
}): ReactNode {
  const session = useSession();
  const runLocalWrite = useLocalWrite();
  const sendableCount = photos.filter(({ payload }) => payload).length;

  async function sendPhotos(): Promise<void> {
    for (const { id, payload } of photos) {
      if (payload) await session.sendOrphanedPhoto(id, payload);
    }
  }

  return (
    <ActionBanner
      tone="warning"
      icon="images"
      title="Missing from the queue"
      message="Send or discard each photo, and check that your other work arrived."
      action={
        sendableCount > 1
          ? {
              label: `Send ${formatNumber(sendableCount)}`,
              onPress: () => runLocalWrite(sendPhotos),
            }
          : undefined
      }
    />
  );
}
