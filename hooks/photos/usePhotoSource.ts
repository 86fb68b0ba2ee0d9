import type { ImageSource } from "expo-image";
import { useMemo } from "react";

import { useAdapters } from "@/context/AdaptersContext";
import { useSession } from "@/context/SessionContext";
import { useOfflineState } from "@/hooks/useOfflineState";
import { getRequestHeaders } from "@/lib/api/client";
import type { Photo } from "@/lib/api/types";
import { getPhotoCacheKey, type PhotoSize } from "@/lib/device/adapters";
import type { PhotoPaths } from "@/lib/store/uploadQueue";

/** The photo of an unsaved form has no upload, and carries its own paths. */
export type PhotoReference = Pick<Photo, "id"> &
  Partial<Pick<Photo, "remote_id"> & PhotoPaths>;

/**
 * The local file until it is uploaded, then the server's URL. Null until another device
 * uploads it.
 */
export function usePhotoSource(
  photo: PhotoReference,
  size: PhotoSize,
): ImageSource | null {
  const { id, remote_id } = photo;
  const { apiBaseUrl, photoFiles } = useAdapters();
  const { token } = useSession();
  const localPath = useOfflineState((state) => {
    const paths = state.photoUploads.get(id) ?? photo;
    return size === "full" ? paths.local_uri : paths.local_thumbnail_uri;
  });

  return useMemo(() => {
    if (localPath) return { uri: photoFiles.resolveUri(localPath) };
    if (!remote_id) return null;
    return {
      uri: `${apiBaseUrl}/photos/${id}?size=${size}`,
      headers: getRequestHeaders(token),
      cacheKey: getPhotoCacheKey(id, size),
    };
  }, [apiBaseUrl, id, localPath, photoFiles, remote_id, size, token]);
}
