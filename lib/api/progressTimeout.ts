import type { AxiosInstance, AxiosRequestConfig, AxiosResponse } from "axios";

import { REQUEST_TIMEOUT_MS } from "@/constants/sync";

/**
 * Times out after `timeout` milliseconds without progress. axios's own timeout covers the
 * whole transfer, so a photo or a full page would never finish on a slow link.
 */
export async function sendWithProgressTimeout<Body>(
  api: AxiosInstance,
  {
    onUploadProgress,
    timeout = REQUEST_TIMEOUT_MS,
    ...config
  }: AxiosRequestConfig,
): Promise<AxiosResponse<Body>> {
  const abortController = new AbortController();
  const abortRequest = (): void => abortController.abort();
  const clientSignal = api.defaults.signal;
  if (clientSignal?.aborted) abortRequest();
  clientSignal?.addEventListener?.("abort", abortRequest);

  let timer = setTimeout(abortRequest, timeout);
  let isSettled = false;
  function restartTimer(): void {
    clearTimeout(timer);
    // axios throttles progress events, so the last one may follow the response.
    if (!isSettled) timer = setTimeout(abortRequest, timeout);
  }

  try {
    return await api.request<Body>({
      ...config,
      timeout: 0,
      signal: abortController.signal,
      onDownloadProgress: restartTimer,
      onUploadProgress:
        onUploadProgress &&
        ((event) => {
          restartTimer();
          if (!isSettled) onUploadProgress(event);
        }),
    });
  } finally {
    isSettled = true;
    clearTimeout(timer);
    clientSignal?.removeEventListener?.("abort", abortRequest);
  }
}
