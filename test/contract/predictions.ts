/** Compares the result of the app's reducers with the server's. */
import { randomUUID } from "node:crypto";

import type {
  Assignment,
  AssignmentAddress,
  Company,
  OperationInput,
  Schemas,
} from "@/lib/api/types";
import { getAggregateId } from "@/lib/store/operationRules";
import { applyAssignmentOperation } from "@/lib/store/pending/applyAssignmentOperation";
import type { ContractDevice } from "@/test/contract/contractClient";
import { buildAssignmentUpdate } from "@/test/support/operationInputs";

const SERVER_ASSIGNED_FIELDS = [
  "version",
  "change_sequence",
  "client_id",
  "updated_by",
  "updated_by_device_id",
  "previous_author_version",
  "zip_lat",
  "zip_lng",
  "superseded_at",
  "stored_at",
  "sms_sent_at",
  "acknowledgement_received_at",
];

function omitParsedFields(address: AssignmentAddress) {
  const { city, state, zip_code, centroid_lat, centroid_lng, ...fields } =
    address;
  return address.lat === null
    ? { ...fields, coordinate_precision: undefined }
    : fields;
}

/** Reduces each time to whether it is set, and drops what only the server can know. */
export function getPredictableValues(records: object | undefined) {
  return JSON.parse(
    JSON.stringify(records ?? null, (key, value) => {
      if (SERVER_ASSIGNED_FIELDS.includes(key)) return undefined;
      if (key === "at" || key.endsWith("_at")) return value !== null;
      if (key === "status_events" || key === "assignment_restrictions")
        return value.map((event: object) => ({ ...event, id: undefined }));
      if (value?.is_implied && value.event_type === "released")
        return { ...value, id: undefined };
      if (key === "assignment_addresses") return value.map(omitParsedFields);
      if (key === "timeline_notes")
        return value.filter(
          (note: { resolved_by: string | null }) => note.resolved_by,
        );
      return value;
    }),
  );
}

async function findAssignment({ api }: ContractDevice, id: string) {
  const { status, data } = await api.get<Assignment>(`/assignments/${id}`, {
    validateStatus: (status) => status === 200 || status === 404,
  });
  return status === 200 ? data : undefined;
}

/**
 * Applies `input` with the app's reducers and on the server, and expects the same
 * assignment from both. Returns the server's outcome, as `pushOperation` does.
 */
export async function applyOnBothSides(
  device: ContractDevice,
  input: OperationInput & { id?: string },
  company?: Company,
) {
  const operation = { id: randomUUID(), ...input };
  const assignmentId = getAggregateId(operation);
  const prediction = applyAssignmentOperation(
    await findAssignment(device, assignmentId),
    operation,
    {
      user: device.user,
      company,
      deviceId: device.deviceId,
      operationId: operation.id,
      timestamp: new Date().toISOString(),
    },
  );

  const outcome = await device.pushOperation(operation);

  expect(getPredictableValues(prediction)).toEqual(
    getPredictableValues(await findAssignment(device, assignmentId)),
  );
  return outcome;
}

/** `baseVersion` defaults to the assignment's current version. */
export async function updateOnBothSides(
  device: ContractDevice,
  id: string,
  changes: Schemas["AssignmentChanges"],
  { baseVersion }: { baseVersion?: number } = {},
) {
  const version = baseVersion ?? (await device.getAssignment(id)).version;
  return applyOnBothSides(
    device,
    buildAssignmentUpdate({ id, version }, changes),
  );
}
