import {
  createContext,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from "react";

import { useSession } from "@/context/SessionContext";
import { useRequiredContext } from "@/context/useRequiredContext";
import { PhotoImportQueue } from "@/lib/photos/photoImportQueue";

const PhotoImportContext = createContext<PhotoImportQueue | null>(null);

export function PhotoImportProvider({
  children,
}: PropsWithChildren): ReactNode {
  const { addPhoto } = useSession();
  const [queue] = useState(() => new PhotoImportQueue(addPhoto));
  return <PhotoImportContext value={queue}>{children}</PhotoImportContext>;
}

export function usePhotoImportQueue(): PhotoImportQueue {
  return useRequiredContext(PhotoImportContext, "PhotoImportProvider");
}
