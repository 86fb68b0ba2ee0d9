import { useRouter } from "expo-router";
import { useCallback, useMemo, useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AssignmentHeading } from "@/components/assignments/AssignmentHeading";
import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { StatusPill } from "@/components/assignments/StatusPill";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { PhotoCountPill } from "@/components/photos/PhotoCountPill";
import { PhotoImportStatus } from "@/components/photos/PhotoImportStatus";
import { PhotoTile, TILE_MARGIN } from "@/components/photos/PhotoTile";
import { PhotoViewer } from "@/components/photos/PhotoViewer";
import { WithdrawnPhotosButton } from "@/components/photos/WithdrawnPhotosButton";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { FlashList } from "@/components/ui/FlashList";
import { Column } from "@/components/ui/Flex";
import { ThemedRefreshControl } from "@/components/ui/ThemedRefreshControl";
import { MIN_RECOVERY_PHOTO_COUNT } from "@/constants/limits";
import { SPACING } from "@/constants/theme";
import { useGalleryPicker } from "@/hooks/photos/useGalleryPicker";
import { useLayout } from "@/hooks/useLayout";
import { useOfflineState, useOfflineWording } from "@/hooks/useOfflineState";
import { useSyncRefresh } from "@/hooks/useSyncRefresh";
import type { Photo } from "@/lib/api/types";
import { getAssetPhotos } from "@/lib/rules/recoveryGate";
import { isFieldWorkAllowed } from "@/lib/rules/statusRules";

const MIN_COLUMN_COUNT = 2;
const PREFERRED_TILE_WIDTH = 200;

export function PhotosScreen({ assignment }: AssignmentProps): ReactNode {
  const router = useRouter();
  const refresh = useSyncRefresh();
  const pickPhotos = useGalleryPicker(assignment.id);
  const { contentWidth, hasLargeText } = useLayout();
  const [viewedPhotoId, setViewedPhotoId] = useState<string | null>(null);
  const photos = useMemo(() => getAssetPhotos(assignment), [assignment]);
  const canAddPhotos = isFieldWorkAllowed(assignment);
  const columnCount = Math.max(
    MIN_COLUMN_COUNT,
    Math.floor(contentWidth / PREFERRED_TILE_WIDTH),
  );

  const renderTile = useCallback(
    ({ item }: { item: Photo }) => (
      <PhotoTile photo={item} onOpen={setViewedPhotoId} />
    ),
    [],
  );

  const header = <PhotosHeader assignment={assignment} photos={photos} />;

  return (
    <Screen
      title="Photos"
      contentLayout={photos.length > 0 ? "fullWidth" : "column"}
      footer={
        canAddPhotos && (
          <>
            <Button
              label="Gallery"
              icon="images"
              variant="secondary"
              fill={hasLargeText}
              onPress={() => void pickPhotos()}
            />
            <Button
              label="Add Photos"
              icon="camera"
              fill
              onPress={() =>
                router.push(`/assignments/${assignment.id}/camera`)
              }
            />
          </>
        )
      }
    >
      {photos.length > 0 ? (
        <FlashList
          data={photos}
          numColumns={hasLargeText ? columnCount - 1 : columnCount}
          keyExtractor={({ id }) => id}
          renderItem={renderTile}
          maintainVisibleContentPosition={{ disabled: true }}
          refreshControl={<ThemedRefreshControl {...refresh} />}
          contentContainerStyle={styles.grid}
          ListHeaderComponent={header}
        />
      ) : (
        <ScrollContent refresh={refresh} style={styles.grid}>
          {header}
          <EmptyState
            icon="images-outline"
            title="No photos yet"
            message={
              canAddPhotos
                ? `A recovery needs at least ${MIN_RECOVERY_PHOTO_COUNT}. The camera walks you through each view.`
                : "Photos can’t be added while an assignment is on hold or closed."
            }
          />
        </ScrollContent>
      )}
      {viewedPhotoId && (
        <PhotoViewer
          assignment={assignment}
          initialPhotoId={viewedPhotoId}
          onClose={() => setViewedPhotoId(null)}
        />
      )}
    </Screen>
  );
}

function PhotosHeader({
  assignment,
  photos,
}: AssignmentProps & { photos: Photo[] }): ReactNode {
  const { endCondition } = useOfflineWording();
  const isWaitingForConnection = useOfflineState(
    (state) =>
      state.connectionState === "offline" &&
      photos.some(({ id }) => state.photoUploads.has(id)),
  );
  return (
    <Column style={styles.header}>
      <AssignmentHeading assignment={assignment}>
        {isFieldWorkAllowed(assignment) ? (
          <PhotoCountPill assignment={assignment} />
        ) : (
          <StatusPill status={assignment.status} />
        )}
      </AssignmentHeading>
      {isWaitingForConnection && (
        <Banner
          tone="neutral"
          icon="cloud-offline"
          title={`Saved on this phone. They’ll send when ${endCondition}.`}
        />
      )}
      <PhotoImportStatus assignmentId={assignment.id} />
      <WithdrawnPhotosButton assignment={assignment} />
    </Column>
  );
}

const styles = StyleSheet.create({
  grid: { padding: SPACING.screen - TILE_MARGIN },
  header: { padding: TILE_MARGIN, paddingBottom: SPACING.gap - TILE_MARGIN },
});
