/** Stands in for expo-image-picker. Tests control it through `fakeGallery`. */
export const launchImageLibraryAsync = jest.fn();
export const getPendingResultAsync = jest.fn();

function createPickerResult(photoCount: number) {
  const assets = Array.from({ length: photoCount }, (_, index) => ({
    uri: `file:///cache/ImagePicker/${index + 1}.heic`,
    width: 3024,
    height: 4032,
  }));
  return { canceled: false, assets };
}

export const fakeGallery = {
  /** Sets the next selection and returns its URIs. By default the user cancels. */
  selectPhotos(photoCount: number) {
    const result = createPickerResult(photoCount);
    launchImageLibraryAsync.mockResolvedValueOnce(result);
    return result.assets.map((asset) => asset.uri);
  },
  /** A selection that Android kept after destroying the app's activity. */
  setPendingPhotos(photoCount: number) {
    getPendingResultAsync.mockResolvedValueOnce(createPickerResult(photoCount));
  },
  resetState() {
    launchImageLibraryAsync
      .mockReset()
      .mockResolvedValue({ canceled: true, assets: null });
    getPendingResultAsync.mockReset().mockResolvedValue(null);
  },
};
