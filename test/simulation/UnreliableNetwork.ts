import { setTimeout as waitForMs } from "node:timers/promises";

import axios, {
  AxiosError,
  AxiosHeaders,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from "axios";

import type { EventCounter } from "@/test/simulation/EventCounter";
import type { SeededRandom } from "@/test/simulation/SeededRandom";
import { settleRequest } from "@/test/support/httpResponses";

/** Each weight is a percentage of the requests. */
export const FAULT_WEIGHTS = [
  ["none", 74],
  ["lost_request", 4],
  ["lost_response", 6],
  ["concurrent_duplicate", 5],
  ["late_delivery", 3],
  ["slow_response", 2],
  ["status_503", 2],
  ["status_500_after_commit", 2],
  ["login_page", 1],
  ["revoked_session", 1],
] as const;
const MAX_DELAY_MS = 200;

/** One phone's link to the real server, which fails at random. */
export class UnreliableNetwork {
  mode: "reliable" | "unreliable" | "failing_pushes" | "offline" = "reliable";
  /** The 500s that the server itself sent. */
  readonly serverErrors: string[] = [];
  private readonly openRequests = new Set<Promise<unknown>>();

  constructor(
    private readonly random: SeededRandom,
    private readonly faultCounter: EventCounter,
  ) {}

  async sendRequest(
    config: InternalAxiosRequestConfig,
  ): Promise<AxiosResponse> {
    const networkError = new AxiosError(
      "Network Error",
      AxiosError.ERR_NETWORK,
      config,
    );
    if (this.mode === "offline") throw networkError;
    const fault = this.drawFault(config);
    this.faultCounter.incrementCount(fault);

    switch (fault) {
      case "none":
        return this.forwardRequest(config);
      case "lost_request":
        throw networkError;
      case "lost_response":
        await this.deliverRequest(config);
        throw networkError;
      case "concurrent_duplicate":
        void this.deliverRequest(config);
        return this.forwardRequest(config);
      case "late_delivery":
        void this.deliverRequest(config, this.drawDelayMs());
        throw networkError;
      case "slow_response": {
        const delayMs = this.drawDelayMs();
        return this.forwardRequest(config).finally(() => waitForMs(delayMs));
      }
      case "status_503":
        return settleRequest(config, 503, "");
      case "status_500_after_commit":
        await this.deliverRequest(config);
        return settleRequest(config, 500, "");
      case "login_page":
        return settleRequest(config, 200, "<html>Sign in to Wi-Fi</html>");
      case "revoked_session":
        await this.revokeSession(config);
        return this.forwardRequest(config);
    }
  }

  /** Resolves once the server has answered every request so far, late ones included. */
  async waitForOpenRequests() {
    await Promise.all(this.openRequests);
  }

  private drawFault({ url }: InternalAxiosRequestConfig) {
    if (this.mode === "unreliable")
      return this.random.pickWeighted(FAULT_WEIGHTS);
    return this.mode === "failing_pushes" && url === "/sync/ops"
      ? "status_500_after_commit"
      : "none";
  }

  private drawDelayMs() {
    return this.random.drawInteger(0, MAX_DELAY_MS);
  }

  private revokeSession(config: InternalAxiosRequestConfig) {
    return this.deliverRequest({
      ...config,
      method: "post",
      url: "/auth/logout",
      params: undefined,
      data: undefined,
      headers: new AxiosHeaders({
        Authorization: String(config.headers.Authorization),
      }),
    });
  }

  private async forwardRequest(config: InternalAxiosRequestConfig) {
    const { status, data } = await this.deliverRequest(config);
    return settleRequest(config, status, data);
  }

  /** A request that has left the phone reaches the server, even if the app is killed. */
  private deliverRequest(config: InternalAxiosRequestConfig, delayMs = 0) {
    const request = waitForMs(delayMs).then(async () => {
      const response = await axios.getAdapter("http")({
        ...config,
        headers: new AxiosHeaders(config.headers),
        signal: undefined,
        timeout: 0,
        validateStatus: null,
      });
      // 503 is the correct answer to a lock timeout, which a loaded machine can cause.
      if (response.status === 503)
        this.faultCounter.incrementCount("uninjected_status_503");
      else if (response.status >= 500)
        this.serverErrors.push(`${config.url} returned ${response.status}`);
      this.openRequests.delete(request);
      return response;
    });
    this.openRequests.add(request);
    return request;
  }
}
