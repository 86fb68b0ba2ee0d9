import type { Company, User } from "@/lib/api/types";

/** What the server would take from the request when it applies an operation. */
export interface OperationContext {
  user: User;
  /** Absent until the first pull. */
  company?: Company;
  /** Also the id of a status event that the operation causes. */
  operationId: string;
  /** Stands in for the server's time, as ISO 8601. */
  timestamp: string;
}

/** Only an assignment's update depends on the device that sends it. */
export interface DeviceOperationContext extends OperationContext {
  deviceId: string;
}
