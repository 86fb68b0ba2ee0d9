/** Reads the server for the oracle, with none of the app's code. */
import axios, { type AxiosInstance } from "axios";

import type {
  Assignment,
  HoldAlert,
  RunList,
  Schemas,
  User,
} from "@/lib/api/types";
import type { SimulationEnvironment } from "@/test/simulation/UnreliableNetwork";
import type { VirtualClock } from "@/test/simulation/VirtualClock";

export interface ServerView {
  cursor: number;
  assignments: Map<string, Assignment>;
  runLists: Map<string, RunList>;
  holdAlerts: Map<string, HoldAlert>;
  users: Map<string, User>;
}

export async function requestLogin(
  { apiBaseUrl, clock }: SimulationEnvironment,
  { username, password }: Schemas["LoginRequest"],
) {
  const { data } = await clock.runIoTask(() =>
    axios.post<Schemas["LoginResponse"]>(
      `${apiBaseUrl}/auth/login`,
      { username, password },
      { headers: clock.requestHeaders },
    ),
  );
  return data;
}

function indexById<Row extends { id: string }>(rows: Row[]) {
  return new Map(rows.map((row) => [row.id, row]));
}

export class ServerReader {
  private constructor(
    private readonly api: AxiosInstance,
    private readonly clock: VirtualClock,
  ) {}

  static async signIn(
    environment: SimulationEnvironment,
    credentials: Schemas["LoginRequest"],
  ) {
    const { apiBaseUrl, clock } = environment;
    const { token } = await requestLogin(environment, credentials);
    const headers = { Authorization: `Bearer ${token}` };
    return new ServerReader(
      axios.create({ baseURL: apiBaseUrl, headers }),
      clock,
    );
  }

  /** Everything that the server shows this user on a new device. */
  async fetchView(): Promise<ServerView> {
    let page = await this.fetchPage(0);
    const pages = [page];
    while (page.has_more) {
      page = await this.fetchPage(page.cursor);
      pages.push(page);
    }
    return {
      cursor: page.cursor,
      assignments: indexById(pages.flatMap(({ assignments }) => assignments)),
      runLists: indexById(pages.flatMap(({ run_lists }) => run_lists)),
      holdAlerts: indexById(pages.flatMap(({ hold_alerts }) => hold_alerts)),
      users: indexById(pages.flatMap(({ users }) => users)),
    };
  }

  async hasChangedSince({ cursor }: ServerView) {
    return (await this.fetchPage(cursor)).cursor !== cursor;
  }

  async fetchPhotoFile(photoId: string) {
    const { data } = await this.clock.runIoTask(() =>
      this.api.get<Buffer>(`/photos/${photoId}`, {
        headers: this.clock.requestHeaders,
        responseType: "arraybuffer",
      }),
    );
    return data;
  }

  async sendRequest<Body>(
    method: "post" | "patch",
    url: string,
    body?: unknown,
  ) {
    const { data } = await this.clock.runIoTask(() =>
      this.api[method]<Body>(url, body, { headers: this.clock.requestHeaders }),
    );
    return data;
  }

  private async fetchPage(since: number) {
    const { data } = await this.clock.runIoTask(() =>
      this.api.get<Schemas["PullResponse"]>("/sync", {
        headers: this.clock.requestHeaders,
        params: { since },
      }),
    );
    return data;
  }
}
