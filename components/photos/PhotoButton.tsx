import type { PropsWithChildren, ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";

import { PhotoImage } from "@/components/photos/PhotoImage";
import {
  UploadIcon,
  useUploadAppearance,
} from "@/components/photos/UploadStatus";
import { Touchable } from "@/components/ui/Touchable";
import { RADII } from "@/constants/theme";
import { createStylesHook } from "@/hooks/createStylesHook";
import type { Photo } from "@/lib/api/types";
import { getPhotoLabel } from "@/lib/evidence/photoCaptions";
import { joinDetails } from "@/lib/format/text";

interface PhotoButtonProps extends PropsWithChildren {
  photo: Photo;
  onPress(): void;
  /** Must give the button a width. */
  style: StyleProp<ViewStyle>;
}

/** A square thumbnail with its upload state. `children` render below it. */
export function PhotoButton({
  photo,
  onPress,
  style,
  children,
}: PhotoButtonProps): ReactNode {
  const styles = useStyles();
  const uploadLabel = useUploadAppearance(photo)?.label;
  return (
    <Touchable
      accessibilityLabel={joinDetails(getPhotoLabel(photo), uploadLabel)}
      onPress={() => onPress()}
      style={style}
    >
      <PhotoImage
        photo={photo}
        contentFit={photo.photo_type === "signature" ? "contain" : "cover"}
        style={styles.image}
      />
      <View style={styles.uploadIcon}>
        <UploadIcon photo={photo} />
      </View>
      {children}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  image: {
    width: "100%",
    aspectRatio: 1,
    borderRadius: RADII.cell,
    backgroundColor: colors.inset,
  },
  uploadIcon: { position: "absolute", top: 3, right: 3 },
}));
