import { act } from "@testing-library/react-native";

import type { InMemoryPhotoFileStore } from "@/test/support/InMemoryPhotoFileStore";

/** Suspends the next photo's processing until the returned function is called. */
export function suspendNextSave(photoFiles: InMemoryPhotoFileStore) {
  let resumeSave = () => {};
  jest
    .spyOn(photoFiles, "saveJpeg")
    .mockReturnValueOnce(new Promise((resolve) => (resumeSave = resolve)));
  return () => act(async () => resumeSave());
}
