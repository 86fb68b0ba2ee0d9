import type { ReactNode } from "react";

import { PhotoImage } from "@/components/photos/PhotoImage";
import { ZoomPager } from "@/components/ui/ZoomPager";
import type { Photo } from "@/lib/api/types";

const DEFAULT_ASPECT_RATIO = 4 / 3;

interface PhotoPagerProps {
  photos: Photo[];
  index: number;
  onIndexChange(index: number): void;
}

export function PhotoPager({
  photos,
  index,
  onIndexChange,
}: PhotoPagerProps): ReactNode {
  return (
    <ZoomPager
      items={photos}
      itemName="photo"
      initialAspectRatio={DEFAULT_ASPECT_RATIO}
      index={index}
      onIndexChange={onIndexChange}
      renderImage={(photo, photoIndex, imageProps) => (
        <PhotoImage
          {...imageProps}
          photo={photo}
          // Only the visible photo is downloaded at full size.
          size={photoIndex === index ? "full" : "thumbnail"}
          contentFit="contain"
        />
      )}
    />
  );
}
