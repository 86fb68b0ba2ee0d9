import type { AxiosInstance } from "axios";
import { z } from "zod";

import { MAX_NAME_LENGTH } from "@/constants/limits";
import { isJsonObject } from "@/lib/api/jsonShape";
import { getRequestFailure } from "@/lib/api/requestFailure";
import type { Assignment, OperationInput, Schemas } from "@/lib/api/types";
import { createRequiredTextSchema } from "@/lib/forms/fieldSchemas";
import { listRecentValues } from "@/lib/forms/options";
import type { UserSession } from "@/lib/session/types";
import { normalizeConfirmationResult } from "@/lib/store/recordNormalization";
import type { OfflineState } from "@/lib/store/types";
import type { ServerConfirmationResult } from "@/lib/towing/confirmationState";

/** Short, since the agent waits at the vehicle. A later pull delivers a late confirmation. */
export const CONFIRMATION_TIMEOUT_MS = 4_000;

async function postConfirmation(
  api: AxiosInstance,
  assignmentId: string,
  confirmationId: string,
): Promise<Schemas["ConfirmationResponse"]> {
  const url = `/assignments/${encodeURIComponent(assignmentId)}/confirmations`;
  const { data } = await api.post<Schemas["ConfirmationResponse"]>(
    url,
    { id: confirmationId },
    { timeout: CONFIRMATION_TIMEOUT_MS },
  );
  if (!isJsonObject(data) || !isJsonObject(data.confirmation)) {
    throw new Error(
      `POST ${url} returned a body that is not a ConfirmationResponse`,
    );
  }
  return data;
}

/** Requests a server confirmation and stores the response. Rejects when no response arrives. */
export async function confirmAssignment(
  session: UserSession,
  assignment: Assignment,
  confirmationId: string,
): Promise<ServerConfirmationResult> {
  try {
    const response = await postConfirmation(
      session.api,
      assignment.id,
      confirmationId,
    );
    await session.storeNewerAssignment(response.assignment);
    return {
      result: normalizeConfirmationResult(response.confirmation.result),
      changeSequence: response.assignment.change_sequence,
    };
  } catch (error) {
    // The server also returns 404 for an assignment whose creation is still queued.
    const isCreationPending = assignment.change_sequence === 0;
    if (getRequestFailure(error).code !== "not_found" || isCreationPending)
      throw error;
    await session.markAssignmentNotFound(assignment.id);
    return { result: "reassigned", changeSequence: assignment.change_sequence };
  }
}

const MAX_CONTACT_COUNT = 4;

export const phoneConfirmationSchema = z.object({
  contact_name: createRequiredTextSchema(
    MAX_NAME_LENGTH,
    "Enter the name of the person who confirmed",
  ),
});

/** The most recent contacts, then the active managers. */
export function listContactNames({
  assignments,
  users,
}: Pick<OfflineState, "assignments" | "users">): string[] {
  const recentNames = listRecentValues(
    [...assignments.values()].flatMap(
      ({ assignment_confirmations }) => assignment_confirmations,
    ),
    "contact_name",
  );
  const managerNames = [...users.values()]
    .filter(({ role, active }) => role === "manager" && active)
    .map(({ display_name }) => display_name);
  return [...new Set([...recentNames, ...managerNames])].slice(
    0,
    MAX_CONTACT_COUNT,
  );
}

export function buildPhoneConfirmation(
  confirmationId: string,
  assignmentId: string,
  contactName: string,
): OperationInput {
  return {
    table: "assignment_confirmations",
    op: "create",
    record_id: confirmationId,
    payload: {
      assignment_id: assignmentId,
      contact_name: contactName,
      confirmed_at: new Date().toISOString(),
    },
  };
}
