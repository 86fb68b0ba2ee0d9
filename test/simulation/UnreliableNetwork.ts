import axios, {
  AxiosError,
  AxiosHeaders,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from "axios";

import type { EventCounter } from "@/test/simulation/EventCounter";
import type { SeededRandom } from "@/test/simulation/SeededRandom";
import type { VirtualClock } from "@/test/simulation/VirtualClock";
import { settleRequest } from "@/test/support/httpResponses";

/** The occurrences of each fault in every 100 requests in mode `unreliable`. */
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
const MAX_LATENCY_MS = 40;
const MAX_DELAY_MS = 1000;

/** What the phones of one run share. */
export interface SimulationEnvironment {
  apiBaseUrl: string;
  clock: VirtualClock;
  faults: Iterator<(typeof FAULT_WEIGHTS)[number][0], never>;
  faultCounter: EventCounter;
}

interface DeliveryOptions {
  delayMs?: number;
  copyCount?: number;
}

/** One phone's link to the real server, with the faults and latencies that the seed decides. */
export class UnreliableNetwork {
  mode: "reliable" | "unreliable" | "failing_pushes" | "offline" = "reliable";
  /** The 500s that the server itself sent. */
  readonly serverErrors: string[] = [];
  private readonly openRequests = new Set<Promise<unknown>>();

  constructor(
    private readonly random: SeededRandom,
    private readonly environment: SimulationEnvironment,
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
    this.environment.faultCounter.incrementCount(fault);

    switch (fault) {
      case "none":
        return this.forwardRequest(config);
      case "lost_request":
        throw networkError;
      case "lost_response":
        await this.deliverRequest(config);
        throw networkError;
      case "concurrent_duplicate":
        return this.forwardRequest(config, { copyCount: 2 });
      case "late_delivery":
        void this.deliverRequest(config, { delayMs: this.drawDelayMs() });
        throw networkError;
      case "slow_response": {
        const delayMs = this.drawDelayMs();
        return this.forwardRequest(config).finally(() =>
          this.environment.clock.waitForMs(delayMs),
        );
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
    if (this.mode === "unreliable") return this.environment.faults.next().value;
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

  private async forwardRequest(
    config: InternalAxiosRequestConfig,
    options?: DeliveryOptions,
  ) {
    const { status, data } = await this.deliverRequest(config, options);
    return settleRequest(config, status, data);
  }

  /** A request that has left the phone reaches the server, even if the app is killed. */
  private deliverRequest(
    config: InternalAxiosRequestConfig,
    { delayMs = 0, copyCount = 1 }: DeliveryOptions = {},
  ) {
    const { clock } = this.environment;
    const latencyMs = this.random.drawInteger(1, MAX_LATENCY_MS);
    const request: Promise<AxiosResponse> = clock
      .runIoTask(() => this.sendCopies(config, copyCount), delayMs + latencyMs)
      .finally(() => clock.waitForMs(latencyMs))
      .finally(() => this.openRequests.delete(request));
    this.openRequests.add(request);
    return request;
  }

  /**
   * The copies race on the server. The winner's response also lists the side effects, so
   * returning the longest gives the same result whichever copy wins.
   */
  private async sendCopies(
    config: InternalAxiosRequestConfig,
    copyCount: number,
  ) {
    const responses = await Promise.all(
      Array.from({ length: copyCount }, () => this.sendToServer(config)),
    );
    return responses.sort(
      (first, second) => second.data.length - first.data.length,
    )[0]!;
  }

  private async sendToServer(config: InternalAxiosRequestConfig) {
    const response = await axios.getAdapter("http")({
      ...config,
      headers: new AxiosHeaders(config.headers).set({
        ...this.environment.clock.requestHeaders,
        "Accept-Encoding": "identity",
      }),
      maxRedirects: 0,
      signal: undefined,
      timeout: 0,
      validateStatus: null,
    });
    // 503 is the correct answer to a lock timeout, which a loaded machine can cause.
    if (response.status === 503)
      this.environment.faultCounter.incrementCount("uninjected_status_503");
    else if (response.status >= 500)
      this.serverErrors.push(`${config.url} returned ${response.status}`);
    return response;
  }
}
