import axios, {
  type AxiosAdapter,
  AxiosError,
  type AxiosResponse,
  CanceledError,
  type InternalAxiosRequestConfig,
} from "axios";

import type { LiveUpdateListener } from "@/lib/device/adapters";
import type { ServerConnection } from "@/test/support/createInMemorySyncAdapters";
import { settleRequest } from "@/test/support/httpResponses";

type Interceptor = (
  config: InternalAxiosRequestConfig,
  forwardRequest: () => Promise<AxiosResponse>,
) => Promise<AxiosResponse>;

function createNetworkError(config: InternalAxiosRequestConfig) {
  return new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
}

/** Applies the request's timeout and signal to an interceptor that may never settle. */
function enforceRequestLimits(
  config: InternalAxiosRequestConfig,
  response: Promise<AxiosResponse>,
) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let cancelRequest = () => {};
  const interruption = new Promise<never>((_, reject) => {
    cancelRequest = () => reject(new CanceledError());
    config.signal?.addEventListener?.("abort", cancelRequest);
    if (!config.timeout) return;
    timer = setTimeout(
      () =>
        reject(
          new AxiosError(
            `timeout of ${config.timeout}ms exceeded`,
            AxiosError.ECONNABORTED,
            config,
          ),
        ),
      config.timeout,
    );
  });
  return Promise.race([response, interruption]).finally(() => {
    clearTimeout(timer);
    config.signal?.removeEventListener?.("abort", cancelRequest);
  });
}

/** One phone's link to the fake or the real server. */
export class FakeNetwork implements ServerConnection {
  isOffline = false;
  /** Every request that the phone started, delivered or not. */
  requests: InternalAxiosRequestConfig[] = [];
  apiBaseUrl: string | undefined;
  private readonly interceptors = new Map<string, Interceptor>();

  constructor(private readonly connection: ServerConnection) {
    this.apiBaseUrl = connection.apiBaseUrl;
  }

  httpAdapter: AxiosAdapter = async (config) => {
    this.requests.push(config);
    if (this.isOffline) throw createNetworkError(config);
    const forwardRequest = () =>
      axios.getAdapter(this.connection.httpAdapter)(config);
    const interceptor = this.interceptors.get(config.url ?? "");
    return interceptor
      ? enforceRequestLimits(config, interceptor(config, forwardRequest))
      : forwardRequest();
  };

  subscribeToLiveUpdates = (token: string, listener: LiveUpdateListener) =>
    this.connection.subscribeToLiveUpdates?.(token, (alerts) => {
      if (!this.isOffline) listener(alerts);
    }) ?? (() => {});

  /** Handles the requests to `url` until the returned function is called. */
  interceptRequests(url: string, interceptor: Interceptor) {
    this.interceptors.set(url, interceptor);
    return () => void this.interceptors.delete(url);
  }

  /** Answers in the server's place until the returned function is called. */
  stubResponses(url: string, status: number, body: unknown = "") {
    return this.interceptRequests(url, (config) =>
      settleRequest(config, status, body),
    );
  }

  /** The server handles the next request to `url`, and its response is dropped. */
  loseNextResponse(url: string) {
    const stopIntercepting = this.interceptRequests(
      url,
      async (config, forwardRequest) => {
        stopIntercepting();
        await Promise.allSettled([forwardRequest()]);
        throw createNetworkError(config);
      },
    );
  }

  /** The server handles requests to `url`; the returned function delivers the responses. */
  delayResponses(url: string) {
    let releaseResponses = () => {};
    const release = new Promise<void>(
      (resolve) => (releaseResponses = resolve),
    );
    const stopIntercepting = this.interceptRequests(url, (_, forwardRequest) =>
      forwardRequest().finally(() => release),
    );
    return () => {
      stopIntercepting();
      releaseResponses();
    };
  }

  /** Each request to `url` takes `durationSeconds`, and reports progress every second. */
  throttleTransfers(url: string, durationSeconds: number) {
    return this.interceptRequests(url, async (config, forwardRequest) => {
      const reportProgress =
        config.onUploadProgress ?? config.onDownloadProgress;
      for (let second = 1; second <= durationSeconds; second++) {
        await new Promise((resolve) => setTimeout(resolve, 1000));
        reportProgress?.({
          loaded: second,
          bytes: 1,
          lengthComputable: true,
          progress: second / durationSeconds,
        });
      }
      return forwardRequest();
    });
  }

  getRequests(url: string) {
    return this.requests.filter((request) => request.url === url);
  }
}
