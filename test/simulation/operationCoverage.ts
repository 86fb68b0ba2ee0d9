/** Ties each operation in the OpenAPI union to the simulated action that saves it. */
import openApiDocument from "@/server/openapi.json";
import { AGENT_ACTION_WEIGHTS } from "@/test/simulation/agentActions";
import * as details from "@/test/simulation/detailActions";
import * as field from "@/test/simulation/fieldActions";
import * as holds from "@/test/simulation/holdActions";
import * as lots from "@/test/simulation/lotActions";
import * as manager from "@/test/simulation/managerActions";
import * as notices from "@/test/simulation/noticeActions";
import * as property from "@/test/simulation/propertyActions";
import * as runLists from "@/test/simulation/runListActions";
import * as tows from "@/test/simulation/towActions";
import * as towRequests from "@/test/simulation/towRequestActions";
import { voidAnyRecovery } from "@/test/simulation/voidActions";
import { z } from "zod";

const ACTIONS_BY_OPERATION: Record<string, unknown> = {
  "assignments.create": manager.createAssignment,
  "assignments.update": manager.editNotes,
  "assignments.delete": manager.deleteAssignment,
  "timeline_notes.update": manager.resolveFlag,
  "assignment_restrictions.create": holds.placeRestriction,
  "assignment_restrictions.update": holds.clearRestriction,
  "assignment_addresses.create": details.addAddress,
  "assignment_addresses.update": details.editAddress,
  "assignment_addresses.delete": details.removeAddress,
  "assignment_contacts.create": details.addContact,
  "assignment_contacts.update": details.editContact,
  "assignment_contacts.delete": details.removeContact,
  "incidents.create": details.reportIncident,
  "incidents.update": details.resolveIncident,
  "attempts.create": field.logAttempt,
  "attempts.delete": field.deleteEvidence,
  "photos.create": field.addPhoto,
  "photos.update": field.editCaption,
  "photos.delete": field.deleteEvidence,
  "photo_withdrawals.create": field.withdrawPhoto,
  "condition_reports.create": field.saveReport,
  "condition_reports.update": field.saveReport,
  "condition_reports.delete": field.deleteEvidence,
  "vin_verifications.create": field.verifyVin,
  "signatures.create": tows.recoverHookedVehicle,
  "recoveries.create": tows.recoverHookedVehicle,
  "voided_recoveries.create": voidAnyRecovery,
  "assignment_confirmations.create": tows.hookParkedVehicle,
  "tow_events.create": tows.hookParkedVehicle,
  "police_notifications.create": tows.notifyPolice,
  "hold_alerts.update": tows.acknowledgeAlerts,
  "tow_requests.create": towRequests.requestTow,
  "tow_requests.update": towRequests.answerTowRequest,
  "tow_jurisdictions.create": notices.correctJurisdiction,
  "notice_events.create": notices.recordNoticeEvent,
  "custody_events.create": lots.checkInVehicle,
  "release_authorizations.create": lots.authorizeRelease,
  "release_authorizations.update": lots.revokeAuthorization,
  "handovers.create": lots.handOverStoredVehicle,
  "property_inventories.create": property.takeInventory,
  "property_items.create": property.addPropertyItem,
  "property_items.update": property.editPropertyItem,
  "property_dispositions.create": property.handPropertyToPolice,
  "run_lists.create": runLists.createRunList,
  "run_lists.update": runLists.updateRunList,
  "run_lists.delete": runLists.deleteRunList,
};

/** The app queues it by itself after a restore, which `RestoreSchedule` causes. */
const AUTOMATIC_OPERATION = "reinstated_holds.create";

const operationSchema = z.object({
  properties: z.object({
    table: z.object({ const: z.string() }),
    op: z.union([
      z.object({ enum: z.array(z.string()) }),
      z.object({ const: z.string() }),
    ]),
  }),
});

/** Names such as `photos.create`, of every operation that a user can save. */
export function listUserOperations() {
  const { schemas } = openApiDocument.components;
  const schemasByName: Record<string, unknown> = schemas;
  return schemas.SyncOperation.anyOf
    .flatMap(({ $ref }) => {
      const schema = schemasByName[$ref.split("/").at(-1)!];
      const { table, op } = operationSchema.parse(schema).properties;
      const opNames = "enum" in op ? op.enum : [op.const];
      return opNames.map((opName) => `${table.const}.${opName}`);
    })
    .filter((name) => name !== AUTOMATIC_OPERATION);
}

export function assertOperationsHaveActions(names: string[]) {
  const weightedActions: unknown[] = [
    ...AGENT_ACTION_WEIGHTS,
    ...manager.MANAGER_ACTION_WEIGHTS,
    ...field.FIELD_ACTION_WEIGHTS,
  ].map(([action]) => action);
  const missingNames = names.filter(
    (name) => !weightedActions.includes(ACTIONS_BY_OPERATION[name]),
  );
  if (missingNames.length > 0)
    throw new Error(
      `ACTIONS_BY_OPERATION has no weighted action for ${missingNames.join(", ")}`,
    );
}
