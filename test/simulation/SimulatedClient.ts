import axios from "axios";

import type { Assignment, Schemas } from "@/lib/api/types";
import type { SimulationEnvironment } from "@/test/simulation/UnreliableNetwork";

export interface LinkHold {
  assignmentId: string;
  reason: string;
  atMs: number;
}

/** The lender's system, which holds accounts through its link. */
export class SimulatedClient {
  readonly holds: LinkHold[] = [];

  constructor(
    private readonly linkToken: string,
    private readonly environment: SimulationEnvironment,
  ) {}

  async placeHold({ id, client_reference }: Assignment, reason: string) {
    const { apiBaseUrl, clock } = this.environment;
    const { data } = await clock.runIoTask(() =>
      axios.post<Schemas["HoldStatus"]>(
        `${apiBaseUrl}/holds`,
        { account_or_vin: client_reference, reason, clerk_name: "Clerk" },
        {
          headers: {
            ...clock.requestHeaders,
            Authorization: `Bearer ${this.linkToken}`,
          },
        },
      ),
    );
    this.holds.push({
      assignmentId: id,
      reason,
      atMs: Date.parse(data.created_at),
    });
  }
}
