/** The agents' shifts, as managers see them. */
import type { AxiosInstance } from "axios";

import type { Schemas } from "@/lib/api/types";

/** The ages are by the server's clock, at the time of its response. */
export type AgentShift = Schemas["ShiftRecord"] & {
  reportAgeMs: number;
  positionAgeMs: number | null;
};

export async function fetchAgentShifts(
  api: AxiosInstance,
): Promise<Map<string, AgentShift>> {
  const { data } = await api.get<Schemas["ShiftsResponse"]>("/shifts");
  const getAgeMs = (time: string): number =>
    Date.parse(data.server_time) - Date.parse(time);
  return new Map(
    data.shifts.map((shift) => [
      shift.agent_id,
      {
        ...shift,
        reportAgeMs: getAgeMs(shift.reported_at),
        positionAgeMs: shift.position && getAgeMs(shift.position.located_at),
      },
    ]),
  );
}
