import type { AxiosInstance } from "axios";

const BACKGROUND_REQUEST_TIMEOUT_MS = 60_000;
const BACKGROUND_UPLOAD_TIMEOUT_MS = 10 * 60_000;

/**
 * A progress timeout needs JavaScript timers, which Android can pause in the background.
 * A request that starts there also gets axios's `timeout`, which the platform enforces.
 */
export function addNativeTimeouts(
  api: AxiosInstance,
  isForeground: () => boolean,
): void {
  api.interceptors.request.use(
    (config) => {
      config.timeout ||= config.onUploadProgress
        ? BACKGROUND_UPLOAD_TIMEOUT_MS
        : BACKGROUND_REQUEST_TIMEOUT_MS;
      return config;
    },
    null,
    { runWhen: () => !isForeground() },
  );
}
