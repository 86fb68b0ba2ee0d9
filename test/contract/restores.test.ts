import type { OperationInput } from "@/lib/api/types";
import {
  buildRecreation,
  buildRestoreReview,
} from "@/lib/dispatch/restoreReview";
import { countPendingItems } from "@/lib/sync/queueCounts";
import { JPEG_BYTES } from "@/test/support/InMemoryPhotoFileStore";
import {
  buildAssignmentCreation,
  buildAssignmentUpdate,
  buildAttemptCreation,
  buildCreation,
  buildRecoveryWithEvidence,
} from "@/test/support/operationInputs";
import {
  createBackup,
  createCompany,
  restoreBackup,
} from "@/test/support/realServer/devClient";
import type { TestUser } from "@/test/support/realServer/signInUser";
import {
  signInCompany,
  type TestCompany,
} from "@/test/support/realServer/testCompany";
import { signInDevice } from "@/test/support/signInDevice";
import { captureWarnings, TestPhone } from "@/test/support/TestPhone";

type Credentials = Pick<TestUser, "username" | "password">;

class RealServerPhone extends TestPhone {
  constructor(
    private readonly server: TestCompany["server"],
    private readonly credentials: Credentials,
  ) {
    super({ ...server, subscribeToLiveUpdates: undefined });
  }

  async startSession() {
    const { login } = await signInDevice(this.server, this.credentials);
    await this.sessionManager.startSession(login);
  }

  async signInAndDrain() {
    await this.startSession();
    await this.drainQueue();
    return this;
  }

  async drainQueue() {
    do await this.session.syncNow();
    while (countPendingItems(this.state) > 0);
  }

  async saveAndDrain(...inputs: OperationInput[]) {
    await this.session.enqueueOperations(inputs);
    await this.drainQueue();
  }

  getAssignment(id: string) {
    return this.state.assignments.get(id)!;
  }

  getReview() {
    return buildRestoreReview(this.state, this.state.company!.restored_at!);
  }
}

function buildRecoveryOperations(assignmentId: string) {
  const { evidence, recovery } = buildRecoveryWithEvidence(assignmentId);
  return [...evidence, recovery];
}

/** The backup has one Open assignment. `office` writes outside any phone's queue. */
async function createBackedUpCompany() {
  const { company_id, users } = await createCompany({
    users: [
      { role: "manager" },
      { role: "agent" },
      { role: "agent" },
      { role: "manager" },
    ],
  });
  const {
    server,
    manager: office,
    agent,
    otherAgent,
  } = await signInCompany(users.slice(0, 3));
  const assignment = await office.createAssignment({ agent_id: agent.id });
  return {
    office,
    agent,
    otherAgent,
    otherManager: users[3]!,
    assignment,
    backup: await createBackup(company_id),
    openPhone: (
      user: Credentials,
      storedValues = new Map<string, string>(),
    ) => {
      const phone = new RealServerPhone(server, user);
      phone.adapters.storage.values = storedValues;
      return phone.signInAndDrain();
    },
  };
}

test("a release queued before a restore conflicts with a hold placed after it", async () => {
  const { office, otherManager, assignment, backup, openPhone } =
    await createBackedUpCompany();
  const phone = await openPhone(office);
  const hold = buildAssignmentUpdate(assignment, { status: "OnHold" });
  await phone.saveAndDrain(hold);
  phone.network.isOffline = true;
  await phone.session.enqueueOperations([
    buildAssignmentUpdate(phone.getAssignment(assignment.id), {
      status: "Open",
    }),
  ]);
  await restoreBackup(backup);
  await (await openPhone(otherManager)).saveAndDrain(hold);

  phone.network.isOffline = false;
  await phone.signInAndDrain();

  expect(phone.getAssignment(assignment.id).status).toBe("OnHold");
  expect(phone.state.conflicts.size).toBe(1);
});

test("a release made after the restore applies", async () => {
  const { office, assignment, backup, openPhone } =
    await createBackedUpCompany();
  const phone = await openPhone(office);
  await phone.saveAndDrain(
    buildAssignmentUpdate(assignment, { status: "OnHold" }),
  );
  await restoreBackup(backup);
  await phone.signInAndDrain();

  await phone.saveAndDrain(
    buildAssignmentUpdate(phone.getAssignment(assignment.id), {
      status: "Open",
    }),
  );

  expect(phone.getAssignment(assignment.id).status).toBe("Open");
});

test.each([1, 2])(
  "a recovery comes back after %d restores",
  async (restoreCount) => {
    const { agent, assignment, backup, openPhone } =
      await createBackedUpCompany();
    const phone = await openPhone(agent);
    await phone.saveAndDrain(...buildRecoveryOperations(assignment.id));

    for (let index = 0; index < restoreCount; index++) {
      await restoreBackup(backup);
      await phone.signInAndDrain();
    }

    expect(phone.getAssignment(assignment.id).status).toBe("Recovered");
  },
);

test.each(["database", "media directory"])(
  "a photo's file comes back when the %s has lost it",
  async (lostPart) => {
    const { agent, assignment, backup, openPhone } =
      await createBackedUpCompany();
    const phone = await openPhone(agent);
    const photoId = await phone.addPhoto(assignment.id);
    await phone.drainQueue();
    const laterBackup = await createBackup(agent.company_id);
    await restoreBackup(lostPart === "database" ? backup : laterBackup, {
      isMediaLost: true,
    });

    await phone.signInAndDrain();

    const { data } = await phone.session.api.get(`/photos/${photoId}`, {
      responseType: "arraybuffer",
    });
    expect(data).toEqual(JPEG_BYTES);
  },
);

test("a photo that the backup has is not uploaded again", async () => {
  const { agent, assignment, openPhone } = await createBackedUpCompany();
  const phone = await openPhone(agent);
  await phone.addPhoto(assignment.id);
  await phone.drainQueue();
  await restoreBackup(await createBackup(agent.company_id));

  await phone.signInAndDrain();

  expect(phone.network.getRequests("/photos")).toHaveLength(1);
});

test.each(["office", "agent"] as const)(
  "the %s's phone reinstates a hold that no phone had sent",
  async (userName) => {
    const company = await createBackedUpCompany();
    const { office, assignment, backup, openPhone } = company;
    await office.updateAssignment(assignment.id, {
      status: "OnHold",
      status_note: "Paid",
    });
    const phone = await openPhone(company[userName]);
    await restoreBackup(backup);

    await phone.signInAndDrain();

    expect(phone.getAssignment(assignment.id).status_events).toMatchObject([
      {
        to_status: "OnHold",
        note: "On hold before the server was restored. Paid",
        is_automatic: true,
      },
    ]);
  },
);

test("a manager's phone reinstates a restriction", async () => {
  const { office, assignment, backup, openPhone } =
    await createBackedUpCompany();
  await office.pushOperations([
    buildCreation("assignment_restrictions", {
      assignment_id: assignment.id,
      kind: "bankruptcy" as const,
    }),
  ]);
  const phone = await openPhone(office);
  await restoreBackup(backup);

  await phone.signInAndDrain();

  expect(
    phone.getAssignment(assignment.id).assignment_restrictions,
  ).toMatchObject([{ kind: "bankruptcy" }]);
});

test("an outdated phone does not reinstate a hold whose release the backup has", async () => {
  const { office, assignment, openPhone } = await createBackedUpCompany();
  await office.updateAssignment(assignment.id, { status: "OnHold" });
  const phone = await openPhone(office);
  phone.sessionManager.dispose();
  await office.updateAssignment(assignment.id, { status: "Open" });
  await restoreBackup(await createBackup(office.company_id));

  await phone.signInAndDrain();

  expect(phone.getAssignment(assignment.id).status).toBe("Open");
});

test("an agent's work waits for the manager's phone to resend its assignment", async () => {
  const { office, agent, backup, openPhone } = await createBackedUpCompany();
  const managerPhone = await openPhone(office);
  const creation = buildAssignmentCreation({ agent_id: agent.id });
  await managerPhone.saveAndDrain(creation);
  const agentPhone = await openPhone(agent);
  await agentPhone.saveAndDrain(buildAttemptCreation(creation.record_id));
  await restoreBackup(backup);
  await agentPhone.signInAndDrain();
  expect(agentPhone.state.queuedOperations).toHaveLength(1);

  await managerPhone.signInAndDrain();
  await agentPhone.drainQueue();

  expect(agentPhone.getAssignment(creation.record_id).attempts).toHaveLength(1);
  expect(agentPhone.state.queuedOperations).toEqual([]);
});

test("a missing order that was held is added back on hold, under its id", async () => {
  const { office, backup, openPhone } = await createBackedUpCompany();
  const { id, vin } = await office.createAssignment();
  await office.updateAssignment(id, { status: "OnHold" });
  const phone = await openPhone(office);
  await restoreBackup(backup);
  await phone.signInAndDrain();

  await phone.saveAndDrain(
    ...buildRecreation(phone.getReview().missingAssignments[0]!, phone.state),
  );

  expect(phone.getAssignment(id)).toMatchObject({ status: "OnHold", vin });
  expect(phone.getReview().missingAssignments).toEqual([]);
});

test("a held order that is imported again after the review is held", async () => {
  const { office, backup, openPhone } = await createBackedUpCompany();
  const { id, case_number } = await office.createAssignment();
  await office.updateAssignment(id, { status: "OnHold" });
  const phone = await openPhone(office);
  await restoreBackup(backup);
  await phone.signInAndDrain();
  await phone.session.markKnownRecordsReviewed();
  const creation = buildAssignmentCreation({ case_number });

  await phone.saveAndDrain(creation);

  expect(phone.getAssignment(creation.record_id).status).toBe("OnHold");
});

test("the review lists a lost reassignment, recovery and deactivation", async () => {
  const { office, agent, otherAgent, assignment, backup, openPhone } =
    await createBackedUpCompany();
  await office.updateAssignment(assignment.id, { agent_id: otherAgent.id });
  await otherAgent.pushOperations(buildRecoveryOperations(assignment.id));
  await office.api.post(`/team/${agent.id}/deactivate`, {});
  const phone = await openPhone(office);
  await restoreBackup(backup);

  await phone.signInAndDrain();

  expect(phone.getReview()).toMatchObject({
    lostReassignments: [{ known: { agent_id: otherAgent.id } }],
    lostRecoveries: [{ current: { id: assignment.id } }],
    lostUserChanges: [{ user: { id: agent.id }, change: "deactivation" }],
  });
});

test("a phone with a full storage resends from memory", async () => {
  const { agent, assignment, backup, openPhone } =
    await createBackedUpCompany();
  const phone = await openPhone(agent);
  await phone.saveAndDrain(buildAttemptCreation(assignment.id));
  await restoreBackup(backup);
  captureWarnings();
  phone.adapters.storage.isFull = true;

  await phone.signInAndDrain();

  expect(phone.getAssignment(assignment.id).attempts).toHaveLength(1);
});

test.each([
  ":known_assignments:",
  ":operations:-4",
  ":acknowledged_operations:",
  ":cursor_epoch",
  ":assignments:",
  ":records_epoch",
  ":unsent_markers:",
])(
  "a kill before the first write of %s loses no work and no hold",
  async (keyPart) => {
    const { office, agent, assignment, openPhone } =
      await createBackedUpCompany();
    const held = await office.createAssignment({ agent_id: agent.id });
    const backup = await createBackup(agent.company_id);
    await office.updateAssignment(held.id, { status: "OnHold" });
    const phone = await openPhone(agent);
    await phone.saveAndDrain(...buildRecoveryOperations(assignment.id));
    await restoreBackup(backup);
    const { storage } = phone.adapters;
    let valuesAtKill: Map<string, string> | undefined;
    storage.onBeforeWrite = (key) => {
      if (valuesAtKill || !key.includes(keyPart)) return;
      valuesAtKill = new Map(storage.values);
      phone.network.isOffline = true;
    };
    await phone.startSession();
    await phone.session.syncNow();

    const restartedPhone = await openPhone(agent, valuesAtKill!);

    expect(restartedPhone.getAssignment(assignment.id).status).toBe(
      "Recovered",
    );
    expect(restartedPhone.getAssignment(held.id).status).toBe("OnHold");
  },
);
