import { Appearance } from "react-native";

import { DateTimePicker } from "@/components/device/DateTimePicker";
import { registerApp } from "@/components/root/registerApp";
import { parseApiBaseUrl } from "@/lib/device/apiBaseUrl";
import { documentService } from "@/lib/device/documents";
import { photoFileStore } from "@/lib/device/photoFiles";
import { createPortableAdapters } from "@/lib/device/portableAdapters";
import { secureTokenStore } from "@/lib/device/tokenStore";

const apiBaseUrl = parseApiBaseUrl(process.env.EXPO_PUBLIC_API_URL, {
  isRelease: !__DEV__,
});

registerApp({
  ...createPortableAdapters(apiBaseUrl),
  tokenStore: secureTokenStore,
  photoFiles: photoFileStore,
  documents: documentService,
  DateTimePicker,
  setColorScheme: Appearance.setColorScheme,
});
