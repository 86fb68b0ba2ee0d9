import "@expo/metro-runtime";

import { registerApp } from "@/components/root/registerApp";
import { browserBackground } from "@/dev/preview/browserBackground";
import { BrowserDateTimePicker } from "@/dev/preview/BrowserDateTimePicker";
import { browserDocuments } from "@/dev/preview/browserDocuments";
import { loadBrowserPhotoFiles } from "@/dev/preview/browserPhotoFiles";
import { enableFontScaling } from "@/dev/preview/fontScaling";
import {
  API_URL_STORAGE_KEY,
  TOKEN_STORAGE_KEY,
} from "@/dev/preview/storageKeys";
import type { TokenStore } from "@/lib/device/adapters";
import { parseApiBaseUrl } from "@/lib/device/apiBaseUrl";
import { createPortableAdapters } from "@/lib/device/portableAdapters";

const apiBaseUrl = parseApiBaseUrl(
  localStorage.getItem(API_URL_STORAGE_KEY) ?? process.env.EXPO_PUBLIC_API_URL,
  { isRelease: false },
);

const browserTokenStore: TokenStore = {
  getToken: async () => localStorage.getItem(TOKEN_STORAGE_KEY),
  setToken: async (token) => localStorage.setItem(TOKEN_STORAGE_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_STORAGE_KEY),
};

// As on a phone, a multiline input grows with its text, and focus cannot scroll a map.
document.head.insertAdjacentHTML(
  "beforeend",
  "<style>textarea { field-sizing: content } [data-testid=map] { overflow: clip !important }</style>",
);
enableFontScaling();
void loadBrowserPhotoFiles().then((photoFiles) =>
  registerApp({
    ...createPortableAdapters(apiBaseUrl),
    ...browserBackground,
    tokenStore: browserTokenStore,
    photoFiles,
    documents: browserDocuments,
    DateTimePicker: BrowserDateTimePicker,
    setColorScheme: (scheme) => {
      document.documentElement.style.colorScheme =
        scheme === "unspecified" ? "light dark" : scheme;
    },
  }),
);
