import { useRouter } from "expo-router";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { PhotoButton } from "@/components/photos/PhotoButton";
import { PhotoCountPill } from "@/components/photos/PhotoCountPill";
import { PhotoImportStatus } from "@/components/photos/PhotoImportStatus";
import { PhotoViewer } from "@/components/photos/PhotoViewer";
import { WithdrawnPhotosButton } from "@/components/photos/WithdrawnPhotosButton";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Row } from "@/components/ui/Flex";
import { IconCaption } from "@/components/ui/IconCaption";
import { usePhotoImports } from "@/hooks/photos/usePhotoImports";
import { useCurrentUser, useOfflineState } from "@/hooks/useOfflineState";
import { describeUnsentPhotos } from "@/lib/evidence/photoCaptions";
import { getWithdrawnPhotos } from "@/lib/evidence/photoWithdrawals";
import { getAssetPhotos } from "@/lib/rules/recoveryGate";

const PREVIEW_PHOTO_COUNT = 4;

export function PhotosCard({ assignment }: AssignmentProps): ReactNode {
  const router = useRouter();
  const [viewedPhotoId, setViewedPhotoId] = useState<string | null>(null);
  const photos = getAssetPhotos(assignment);
  const hasImports = usePhotoImports(assignment.id).length > 0;
  const unsentSummary = useOfflineState((state) =>
    describeUnsentPhotos(photos, state.photoUploads),
  );
  const withdrawnPhotos = getWithdrawnPhotos(useCurrentUser(), assignment);
  if (photos.length + withdrawnPhotos.length === 0 && !hasImports) return null;

  return (
    <Card title="Photos" accessory={<PhotoCountPill assignment={assignment} />}>
      <PhotoImportStatus assignmentId={assignment.id} />
      <Row style={styles.previews}>
        {photos.slice(0, PREVIEW_PHOTO_COUNT).map((photo) => (
          <PhotoButton
            key={photo.id}
            photo={photo}
            onPress={() => setViewedPhotoId(photo.id)}
            style={styles.preview}
          />
        ))}
      </Row>
      {unsentSummary ? (
        <IconCaption icon="cloud-upload" text={unsentSummary} />
      ) : null}
      <Button
        label="See all photos"
        icon="images"
        variant="secondary"
        size="small"
        onPress={() => router.push(`/assignments/${assignment.id}/photos`)}
      />
      <WithdrawnPhotosButton assignment={assignment} />
      {viewedPhotoId && (
        <PhotoViewer
          assignment={assignment}
          initialPhotoId={viewedPhotoId}
          onClose={() => setViewedPhotoId(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  previews: { gap: 6 },
  preview: { flex: 1, maxWidth: `${100 / PREVIEW_PHOTO_COUNT}%` },
});
