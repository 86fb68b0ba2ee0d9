import { Directory, File, Paths } from "expo-file-system";
import { Image } from "expo-image";

import { encodeJpeg } from "@/lib/device/encodeJpeg";
import { photoFileStore } from "@/lib/device/photoFiles";

jest.mock("@/lib/device/encodeJpeg", () => ({ encodeJpeg: jest.fn() }));
jest.mock("expo-image", () => ({
  Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}));

const PHOTO_PATH = "photos/user-1/photo-1.jpg";

function createCacheFile(path: string, content = "") {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return file;
}

beforeEach(async () => {
  const encodedFile = createCacheFile("ImageManipulator/1.jpg", "encoded");
  jest.mocked(encodeJpeg).mockResolvedValue(encodedFile.uri);
  await photoFileStore.saveJpeg("file:///source.heic", PHOTO_PATH, 2048);
});

test("the encoded photo is stored in the document directory", async () => {
  expect(await new File(Paths.document, PHOTO_PATH).text()).toBe("encoded");
});

test("saved bytes leave one file in a new directory", async () => {
  const path = "cached/user-1/page.jpg";

  await photoFileStore.saveBytes(path, Uint8Array.from([1, 2]));

  expect(await photoFileStore.listFiles("cached/user-1")).toEqual([path]);
  expect([...(await new File(Paths.document, path).bytes())]).toEqual([1, 2]);
});

test("a photo can still be uploaded after the system clears the cache", async () => {
  for (const entry of Paths.cache.list()) entry.delete();

  expect(await photoFileStore.getUploadFile(PHOTO_PATH)).toEqual({
    uri: new File(Paths.document, PHOTO_PATH).uri,
    name: "photo-1.jpg",
    type: "image/jpeg",
  });
});

test("a path follows the document directory when an update moves it", () => {
  jest
    .spyOn(Paths, "document", "get")
    .mockReturnValueOnce(new Directory("file:///moved"));

  expect(photoFileStore.resolveUri(PHOTO_PATH)).toBe(
    `file:///moved/${PHOTO_PATH}`,
  );
});

test("a photo in a deleted directory cannot be uploaded", async () => {
  await photoFileStore.deleteDirectory("photos/user-1");

  await expect(photoFileStore.getUploadFile(PHOTO_PATH)).rejects.toThrow(
    PHOTO_PATH,
  );
});

test("a temporary file is deleted by its URI", async () => {
  const file = createCacheFile("Camera/2.jpg");

  await photoFileStore.deleteTemporaryFile(file.uri);

  expect(file.exists).toBe(false);
});

test("a gallery original is never deleted as a temporary file", async () => {
  const file = new File("content://media/picker/1");
  file.create({ intermediates: true });

  await photoFileStore.deleteTemporaryFile(file.uri);

  expect(file.exists).toBe(true);
});

test("deleting a file twice succeeds", async () => {
  await photoFileStore.deleteFile(PHOTO_PATH);
  await photoFileStore.deleteFile(PHOTO_PATH);

  expect(new File(Paths.document, PHOTO_PATH).exists).toBe(false);
});

test.each([
  ["Camera/1.jpg", false],
  ["SharedDocuments/report.pdf", false],
  ["ExponentAsset-1.ttf", true],
])("after clearCaches, %s exists: %s", async (path, expected) => {
  const file = createCacheFile(path);

  await photoFileStore.clearCaches();

  expect(file.exists).toBe(expected);
});

test.each([
  ["Camera/1.jpg", true],
  ["ImagePicker/1.jpg", true],
  ["SharedDocuments/report.pdf", false],
])("with keepsUnstoredPhotos, %s exists: %s", async (path, expected) => {
  const file = createCacheFile(path);

  await photoFileStore.clearCaches({ keepsUnstoredPhotos: true });

  expect(file.exists).toBe(expected);
});

test("clearCaches empties the image caches", async () => {
  await photoFileStore.clearCaches();

  expect(Image.clearMemoryCache).toHaveBeenCalled();
  expect(Image.clearDiskCache).toHaveBeenCalled();
});

test.each([
  ["photos/user-1", [PHOTO_PATH]],
  ["photos/user-2", []],
])("the files of %s are %j", async (directoryPath, expectedPaths) => {
  expect(await photoFileStore.listFiles(directoryPath)).toEqual(expectedPaths);
});
