import type { InternalAxiosRequestConfig } from "axios";

import type { User } from "@/lib/api/types";
import { FakeApiError } from "@/test/fake-server/FakeApiError";
import { settleRequest } from "@/test/support/httpResponses";

export interface FakeRequest<Body = unknown> {
  /** The values of the `{name}` segments in the route's path. */
  params: Record<string, string>;
  query: Record<string, unknown>;
  body: Body;
  token: string;
  /** Reading it answers 401 unless the token is valid. */
  readonly user: User;
}

/** Returns the response body, or throws a FakeApiError. */
export type RouteHandler<Body> = (request: FakeRequest<Body>) => unknown;

export class FakeRouter {
  private readonly routes: {
    pattern: RegExp;
    status: number;
    handler: RouteHandler<never>;
  }[] = [];

  constructor(private readonly authenticateToken: (token: string) => User) {}

  addRoute<Body>(route: string, handler: RouteHandler<Body>, status = 200) {
    const pattern = new RegExp(
      `^${route.replace(/\{(\w+)\}/g, "(?<$1>[^/]+)")}$`,
    );
    this.routes.unshift({ pattern, status, handler });
  }

  async handleRequest(config: InternalAxiosRequestConfig) {
    const requestLine = `${config.method?.toUpperCase()} ${config.url}`;
    const route = this.routes.find(({ pattern }) => pattern.test(requestLine));
    const token = String(config.headers.Authorization ?? "").replace(
      "Bearer ",
      "",
    );
    const { authenticateToken } = this;
    try {
      if (!route) throw new FakeApiError("not_found");
      const responseBody = await route.handler({
        params: { ...route.pattern.exec(requestLine)?.groups },
        query: config.params ?? {},
        body: (typeof config.data === "string"
          ? JSON.parse(config.data)
          : config.data) as never,
        token,
        get user() {
          return authenticateToken(token);
        },
      });
      // Serializing keeps the phone from sharing objects with the server.
      const data =
        config.responseType === "arraybuffer"
          ? responseBody
          : JSON.stringify(responseBody);
      return settleRequest(config, route.status, data ?? "");
    } catch (error) {
      if (!(error instanceof FakeApiError)) throw error;
      return settleRequest(config, error.status, error.body);
    }
  }
}
