import { ImageManipulator } from "expo-image-manipulator";

import { encodeJpeg } from "@/lib/device/encodeJpeg";

jest.mock("expo-image-manipulator", () => ({
  SaveFormat: { JPEG: "jpeg" },
  ImageManipulator: { manipulate: jest.fn() },
}));

const SOURCE_URI = "file:///cache/ImagePicker/1.heic";

function createFakeImage(uri: string, size = {}) {
  return {
    ...size,
    saveAsync: jest.fn(async () => ({ uri })),
    release: jest.fn(),
  };
}

function mockDecodedImage(width: number, height: number) {
  const sourceImage = createFakeImage("file:///original.jpg", {
    width,
    height,
  });
  const resizedImage = createFakeImage("file:///resized.jpg");
  const context = {
    resize: jest.fn().mockReturnThis(),
    renderAsync: jest
      .fn()
      .mockResolvedValueOnce(sourceImage)
      .mockResolvedValueOnce(resizedImage),
    release: jest.fn(),
  };
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
  return { context, sourceImage, resizedImage };
}

test.each([
  [4032, 3024, { width: 2048 }],
  [3024, 4032, { height: 2048 }],
])(
  "an image decoded as %d x %d is resized to %j",
  async (width, height, expectedSize) => {
    const { context } = mockDecodedImage(width, height);

    const uri = await encodeJpeg(SOURCE_URI, 2048);

    expect(context.resize).toHaveBeenCalledWith(expectedSize);
    expect(uri).toBe("file:///resized.jpg");
  },
);

test("a small image is not enlarged", async () => {
  mockDecodedImage(800, 600);

  expect(await encodeJpeg(SOURCE_URI, 2048)).toBe("file:///original.jpg");
});

test("a HEIC image that needs no resizing still becomes a JPEG of quality 0.8", async () => {
  const { sourceImage } = mockDecodedImage(800, 600);

  await encodeJpeg(SOURCE_URI, 2048);

  expect(sourceImage.saveAsync).toHaveBeenCalledWith({
    format: "jpeg",
    compress: 0.8,
  });
});

test("native memory is released when saving fails", async () => {
  const nativeObjects = mockDecodedImage(4032, 3024);
  nativeObjects.resizedImage.saveAsync.mockRejectedValue(new Error("ENOSPC"));

  await expect(encodeJpeg(SOURCE_URI, 2048)).rejects.toThrow("ENOSPC");

  for (const { release } of Object.values(nativeObjects)) {
    expect(release).toHaveBeenCalledTimes(1);
  }
});
