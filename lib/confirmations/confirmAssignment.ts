import type { AxiosInstance } from "axios";

import { isJsonObject } from "@/lib/api/jsonShape";
import { getRequestFailure } from "@/lib/api/requestFailure";
import type { Assignment, Schemas } from "@/lib/api/types";
import type { ConfirmationAnswer } from "@/lib/confirmations/confirmationState";
import type { UserSession } from "@/lib/session/types";

/** Short, since the agent waits at the vehicle. A slower answer arrives with a pull. */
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

/** Asks the server and stores its answer. Rejects when no answer arrives. */
export async function confirmAssignment(
  session: UserSession,
  assignment: Assignment,
  confirmationId: string,
): Promise<ConfirmationAnswer> {
  try {
    const response = await postConfirmation(
      session.api,
      assignment.id,
      confirmationId,
    );
    await session.storeNewerAssignment(response.assignment);
    return {
      result: response.confirmation.result,
      changeSequence: response.assignment.change_sequence,
    };
  } catch (error) {
    // The server also answers 404 for an assignment whose creation is still queued.
    const isCreationPending = assignment.change_sequence === 0;
    if (getRequestFailure(error).code !== "not_found" || isCreationPending)
      throw error;
    await session.markAssignmentNotFound(assignment.id);
    return { result: "reassigned", changeSequence: assignment.change_sequence };
  }
}
