import { Appearance } from "react-native";

import { DateTimePicker } from "@/components/device/DateTimePicker";
import { registerApp } from "@/components/root/registerApp";
import { keepScreenAwake, startAlarm } from "@/lib/device/alarm";
import { parseApiBaseUrl } from "@/lib/device/apiBaseUrl";
import { documentService } from "@/lib/device/documents";
import { locationTask } from "@/lib/device/locationTask";
import { notificationService } from "@/lib/device/notifications";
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
  locationTask,
  notifications: notificationService,
  startAlarm,
  keepScreenAwake,
  DateTimePicker,
  setColorScheme: Appearance.setColorScheme,
});
