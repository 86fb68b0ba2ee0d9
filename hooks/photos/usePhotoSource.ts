import type { ImageSource } from "expo-image";
import { useMemo } from "react";

import { useAdapters } from "@/context/AdaptersContext";
import { useSession } from "@/context/SessionContext";
import { useOfflineState } from "@/hooks/useOfflineState";
import { getRequestHeaders } from "@/lib/api/client";
import type { Photo } from "@/lib/api/types";
import { getPhotoCacheKey, type PhotoSize } from "@/lib/device/adapters";

export type PhotoReference = Pick<Photo, "id" | "remote_id">;

/**
 * The local file until it is uploaded, then the server's URL. Null until another device
 * uploads it.
 */
export function usePhotoSource(
  { id, remote_id }: PhotoReference,
  size: PhotoSize,
): ImageSource | null {
  const { apiBaseUrl, photoFiles } = useAdapters();
  const { token } = useSession();
  const localPath = useOfflineState((state) => {
    const upload = state.photoUploads.get(id);
    return size === "full" ? upload?.local_uri : upload?.local_thumbnail_uri;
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
