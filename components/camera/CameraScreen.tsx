import { useIsFocused, useRouter } from "expo-router";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { CameraOverlay } from "@/components/camera/CameraOverlay";
import { CaptionGuide } from "@/components/camera/CaptionGuide";
import { PhotoCountPill } from "@/components/photos/PhotoCountPill";
import { COLORS } from "@/constants/theme";
import { useGalleryPicker } from "@/hooks/photos/useGalleryPicker";
import {
  useImportPhoto,
  usePhotoImports,
} from "@/hooks/photos/usePhotoImports";
import { useGoBack } from "@/hooks/useGoBack";
import { describeAsset } from "@/lib/assignments/labels";
import {
  getNextGuidedCaption,
  GUIDED_CAPTIONS,
} from "@/lib/evidence/photoCaptions";
import {
  getImportRequests,
  type PhotoImportRequest,
} from "@/lib/evidence/photoImportQueue";
import { countMissingPhotos, getAssetPhotos } from "@/lib/rules/recoveryGate";

export function CameraScreen({ assignment }: AssignmentProps): ReactNode {
  const router = useRouter();
  const goBack = useGoBack();
  const isFocused = useIsFocused();
  const importPhoto = useImportPhoto();
  const pickPhotos = useGalleryPicker(assignment.id);
  const pendingRequests = getImportRequests(
    usePhotoImports(assignment.id),
    "pending",
  );
  const photos = getAssetPhotos(assignment);
  const takenCaptions = new Set([
    ...photos.map((photo) => photo.caption),
    ...pendingRequests.map(({ payload }) => payload.caption ?? ""),
  ]);
  const [caption, setCaption] = useState(() =>
    getNextGuidedCaption(assignment.asset_type, takenCaptions),
  );

  function advanceCaption(): void {
    if (caption)
      setCaption(
        getNextGuidedCaption(assignment.asset_type, takenCaptions, caption),
      );
  }

  function storePhoto(request: PhotoImportRequest): void {
    importPhoto(request);
    advanceCaption();
  }

  return (
    <View style={styles.backdrop}>
      {/* Only one CameraView may run, so a screen above this one unmounts it. */}
      {isFocused && (
        <CameraOverlay
          assignment={assignment}
          title={describeAsset(assignment)}
          caption={caption ?? ""}
          badge={<PhotoCountPill assignment={assignment} />}
          guide={
            <CaptionGuide
              captions={GUIDED_CAPTIONS[assignment.asset_type]}
              currentCaption={caption}
              takenCaptions={takenCaptions}
              onSelect={setCaption}
              onSkip={advanceCaption}
            />
          }
          isComplete={countMissingPhotos(assignment, photos.length) === 0}
          onCaptured={storePhoto}
          onOpenGallery={() => void pickPhotos()}
          onOpenPhotos={() =>
            router.dismissTo(`/assignments/${assignment.id}/photos`)
          }
          onClose={goBack}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: COLORS.dark.background },
});
