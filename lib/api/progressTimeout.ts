import type { AxiosInstance, AxiosRequestConfig, AxiosResponse } from "axios";

import { REQUEST_TIMEOUT_MS } from "@/constants/sync";

const MAX_SEND_BUFFER_BYTES = 1_000_000;
/** A 100 kbit/s link, less protocol overhead and the pulls that share it. */
const MIN_UPLOAD_BYTES_PER_MS = 10;

/** Upload progress counts the bytes handed to the socket, which may not have left yet. */
function getMaxBufferDrainMs(loadedByteCount: number): number {
  return (
    Math.min(loadedByteCount, MAX_SEND_BUFFER_BYTES) / MIN_UPLOAD_BYTES_PER_MS
  );
}

interface TransferConfig extends AxiosRequestConfig {
  /** Replaces `timeout` until the first progress. */
  initialTimeout?: number;
}

/**
 * Times out after `timeout` milliseconds without progress. axios's own timeout covers the
 * whole transfer, so a photo or a full page would never finish on a slow link.
 */
export async function sendWithProgressTimeout<Body>(
  api: AxiosInstance,
  {
    onDownloadProgress,
    onUploadProgress,
    signal,
    timeout = REQUEST_TIMEOUT_MS,
    initialTimeout = timeout,
    ...config
  }: TransferConfig,
): Promise<AxiosResponse<Body>> {
  const abortController = new AbortController();
  const abortRequest = (): void => abortController.abort();
  const sourceSignals = [api.defaults.signal, signal];
  for (const sourceSignal of sourceSignals) {
    if (sourceSignal?.aborted) abortRequest();
    sourceSignal?.addEventListener?.("abort", abortRequest);
  }

  let timer = setTimeout(abortRequest, initialTimeout);
  let isSettled = false;
  function restartTimer(delayMs: number): void {
    clearTimeout(timer);
    // axios throttles progress events, so the last one may follow the response.
    if (!isSettled) timer = setTimeout(abortRequest, delayMs);
  }

  try {
    return await api.request<Body>({
      ...config,
      timeout: 0,
      signal: abortController.signal,
      onDownloadProgress: (event) => {
        restartTimer(timeout);
        if (!isSettled) onDownloadProgress?.(event);
      },
      onUploadProgress:
        onUploadProgress &&
        ((event) => {
          restartTimer(timeout + getMaxBufferDrainMs(event.loaded));
          if (!isSettled) onUploadProgress(event);
        }),
    });
  } finally {
    isSettled = true;
    clearTimeout(timer);
    for (const sourceSignal of sourceSignals)
      sourceSignal?.removeEventListener?.("abort", abortRequest);
  }
}
