import {
  createContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from "react";

import { useAdapters } from "@/context/AdaptersContext";
import { useSession } from "@/context/SessionContext";
import { useRequiredContext } from "@/context/useRequiredContext";
import { PhotoImportQueue } from "@/lib/evidence/photoImportQueue";

const PhotoImportContext = createContext<PhotoImportQueue | null>(null);

export function PhotoImportProvider({
  children,
}: PropsWithChildren): ReactNode {
  const session = useSession();
  const { photoFiles, generateId } = useAdapters();
  const [queue] = useState(
    () => new PhotoImportQueue(session, photoFiles, generateId),
  );
  useEffect(() => {
    queue.resumeImports();
    return () => queue.suspendImports();
  }, [queue]);
  return <PhotoImportContext value={queue}>{children}</PhotoImportContext>;
}

export function usePhotoImportQueue(): PhotoImportQueue {
  return useRequiredContext(PhotoImportContext, "PhotoImportProvider");
}
