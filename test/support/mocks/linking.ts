/** Controls React Native's Linking mock, which expo-linking calls. */
import { Linking } from "react-native";

const openUrl = jest.mocked(Linking.openURL);
const openSettings = jest.mocked(Linking.openSettings);

export const fakeLinking = {
  getOpenedUrls: () => openUrl.mock.calls.map(([url]) => url),
  getSettingsOpenCount: () => openSettings.mock.calls.length,
  /** As on a device where no app handles the URL. */
  failNextUrl() {
    openUrl.mockRejectedValueOnce(new Error("no application handles the URL"));
  },
  resetState() {
    openUrl.mockReset().mockResolvedValue(undefined);
    openSettings.mockReset().mockResolvedValue(undefined);
  },
};
