import { screen, waitFor } from "@testing-library/react-native";
import { secondsInWeek } from "date-fns/constants";

import { createInvitation, fetchInvitations } from "@/lib/team/invitations";
import { deactivateMember, fetchTeamMembers } from "@/lib/team/teamRequests";
import { fillFields } from "@/test/support/fillFields";
import { findFieldText } from "@/test/support/findFieldText";
import { fakeLinking } from "@/test/support/mocks/linking";
import { buildCreation } from "@/test/support/operationInputs";
import { pressButton } from "@/test/support/pressButton";
import { connectToRealServer } from "@/test/support/realServer/connectToRealServer";
import { rejectMessages, shiftTime } from "@/test/support/realServer/devClient";
import type { TestCompany } from "@/test/support/realServer/testCompany";
import { renderApp } from "@/test/support/renderApp";
import { selectOption } from "@/test/support/selectOption";

const INVITEE = {
  display_name: "Noor Haddad",
  email: "noor@example.com",
  phone: "+16025550177",
  role: "agent",
} as const;

let company: TestCompany;

beforeEach(async () => {
  company = await connectToRealServer();
});

function renderTeam({ isOffline = false } = {}) {
  return renderApp({
    server: company.server,
    user: company.manager,
    initialUrl: "/team",
    isOffline,
  });
}

async function selectRowAction(name: string, action: string | RegExp) {
  await pressButton(`Actions for ${name}`);
  await pressButton(action);
}

async function fillInvitation(overrides = {}) {
  await pressButton("Invite");
  await fillFields({
    Name: INVITEE.display_name,
    "E-mail address": INVITEE.email,
    "Mobile number": "(602) 555-0177",
    ...overrides,
  });
}

async function fetchAgent() {
  const members = await fetchTeamMembers(company.manager.api);
  return members.find(({ id }) => id === company.agent.id);
}

test("an agent's row shows role, workload and last sync", async () => {
  await company.manager.createAssignment({ agent_id: company.agent.id });

  await renderTeam();

  expect(
    await screen.findByLabelText(
      /^Marcus Okafor, Agent · 1 unfinished, Synced/,
    ),
  ).toBeVisible();
});

test("an agent's row opens their work", async () => {
  await renderTeam();

  await pressButton(/^Marcus Okafor, Agent/);

  await waitFor(() =>
    expect(screen).toHavePathname(`/agents/${company.agent.id}`),
  );
});

test("a member can be called without a connection", async () => {
  await renderTeam({ isOffline: true });

  await selectRowAction("Marcus Okafor", /^Call/);

  await waitFor(() =>
    expect(fakeLinking.getOpenedUrls()).toEqual([`tel:${company.agent.phone}`]),
  );
});

test("edited contact details reach the server", async () => {
  await renderTeam();
  await selectRowAction("Marcus Okafor", "Edit contact details");
  await fillFields({ Name: "Marc Okafor", "Mobile number": "480.555.0199" });

  await pressButton("Save");

  await screen.findByText("Marc Okafor");
  expect(await fetchAgent()).toMatchObject({ phone: "+14805550199" });
});

test("an edit keeps the detail that another manager changed meanwhile", async () => {
  const { manager, agent } = company;
  await renderTeam();
  await selectRowAction("Marcus Okafor", "Edit contact details");
  await fillFields({ Name: "Marc Okafor" });
  await manager.api.put(`/team/${agent.id}`, {
    ...(await fetchAgent()),
    phone: "+14805550199",
  });

  await pressButton("Save");

  await screen.findByText("Marc Okafor");
  expect(await fetchAgent()).toMatchObject({ phone: "+14805550199" });
});

describe("an invitation", () => {
  test("is listed with its role and expiry once sent", async () => {
    await renderTeam();
    await fillInvitation();
    await selectOption("Manager");
    await screen.findByRole("radio", { name: "Manager", checked: true });

    await pressButton("Send invitation");

    expect(
      await screen.findByLabelText(/^Noor Haddad, Manager .* Expires/),
    ).toBeVisible();
  });

  test("reports a teammate's e-mail address under its field", async () => {
    await renderTeam();
    await fillInvitation({ "E-mail address": company.agent.email });

    await pressButton("Send invitation");

    expect(
      await findFieldText("E-mail address", /already has this address/),
    ).toBeVisible();
  });

  test("reports an incomplete phone number under its field", async () => {
    await renderTeam();
    await fillInvitation({ "Mobile number": "555-0177" });

    await pressButton("Send invitation");

    expect(await findFieldText("Mobile number", /area code/)).toBeVisible();
  });

  test("keeps its input when it cannot be sent", async () => {
    await renderTeam({ isOffline: true });
    await fillInvitation();

    await pressButton("Send invitation");

    expect(await screen.findByText("Invitation not sent")).toBeVisible();
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Noor Haddad");
  });

  test("whose response is lost is not called unsent", async () => {
    const { network } = await renderTeam();
    await fillInvitation();
    network.loseNextResponse("/invitations");

    await pressButton("Send invitation");

    expect(
      await screen.findByText("The invitation may have been sent"),
    ).toBeVisible();
  });

  test("names the channel that failed", async () => {
    const email = `undeliverable.${company.manager.email}`;
    await rejectMessages(email);
    await createInvitation(company.manager.api, { ...INVITEE, email });

    await renderTeam();

    expect(await screen.findByText("E-mail couldn’t be sent")).toBeVisible();
  });

  test("that has expired is valid again after a resend", async () => {
    await createInvitation(company.manager.api, INVITEE);
    await shiftTime(company.manager.company_id, secondsInWeek + 60);
    await renderTeam();
    await screen.findByText(/^Expired/);

    await selectRowAction("Noor Haddad", /^Resend invitation/);

    expect(await screen.findByText(/^Expires/)).toBeVisible();
  });

  test("is revoked after a confirmation", async () => {
    await createInvitation(company.manager.api, INVITEE);
    await renderTeam();
    await selectRowAction("Noor Haddad", "Revoke invitation");

    await pressButton("Revoke");

    await screen.findByText("Invitation revoked");
    expect(await fetchInvitations(company.manager.api)).toEqual([]);
  });
});

describe("deactivation", () => {
  async function openDeactivationSheet() {
    const phone = await renderTeam();
    await selectRowAction("Marcus Okafor", "Deactivate");
    await screen.findByText("Deactivate Marcus Okafor?");
    return phone;
  }

  test("gives the unfinished assignments to the chosen agent", async () => {
    const { manager, agent, otherAgent } = company;
    const { id } = await manager.createAssignment({ agent_id: agent.id });
    await openDeactivationSheet();
    await pressButton(/^Give 1 unfinished assignment to/);
    await selectOption(/^Tess Rivera/);

    await pressButton("Deactivate");

    await screen.findByRole("heading", { name: "Deactivated" });
    expect(await manager.getAssignment(id)).toMatchObject({
      agent_id: otherAgent.id,
    });
  });

  test("confirms the reassignment although a pull arrives before the response", async () => {
    const { manager, agent } = company;
    await manager.createAssignment({ agent_id: agent.id });
    const { network } = await openDeactivationSheet();
    await pressButton(/^Give 1 unfinished assignment to/);
    await selectOption(/^Tess Rivera/);
    const deliverResponse = network.delayResponses(
      `/team/${agent.id}/deactivate`,
    );

    await pressButton("Deactivate");
    await screen.findByText("Deactivated", { includeHiddenElements: true });
    deliverResponse();

    expect(
      await screen.findByText(/1 assignment moved to Tess Rivera/),
    ).toBeVisible();
  });

  test("warns of the items that the agent's phone has not sent", async () => {
    await company.agent.api.get("/sync", {
      params: { device_id: "phone", unsent_count: 5 },
    });

    await openDeactivationSheet();

    expect(await screen.findByText("5 items not sent yet")).toBeVisible();
  });

  test("warns of an open tow and police call", async () => {
    const { manager, agent } = company;
    const { id } = await manager.createAssignment({ agent_id: agent.id });
    await agent.pushOperations([
      buildCreation("tow_events", {
        assignment_id: id,
        event_type: "hooked" as const,
        at: new Date().toISOString(),
      }),
    ]);

    await openDeactivationSheet();

    expect(
      screen.getByText("1 vehicle on hook · 1 police call due"),
    ).toBeVisible();
  });

  test("warns that a manager's invitations will stop working", async () => {
    const { manager, agent } = company;
    await manager.api.put(`/team/${agent.id}/role`, { role: "manager" });
    await createInvitation(agent.api, INVITEE);

    await openDeactivationSheet();

    expect(
      await screen.findByText("1 invitation will stop working"),
    ).toBeVisible();
  });

  test("requires a decision about unfinished assignments", async () => {
    await company.manager.createAssignment({ agent_id: company.agent.id });
    await openDeactivationSheet();

    await pressButton("Deactivate");

    expect(await screen.findByText("Choose who gets them")).toBeVisible();
    expect(await fetchAgent()).toMatchObject({ active: true });
  });

  test("is rejected for the last active manager", async () => {
    await renderTeam();

    await selectRowAction("Dana Price", "Deactivate");

    expect(await screen.findByText("You’re the only manager")).toBeVisible();
    expect(screen.queryByRole("button", { name: "Deactivate" })).toBeNull();
  });

  test("can be undone", async () => {
    await deactivateMember(company.manager.api, company.agent.id, {});
    await renderTeam();

    await selectRowAction("Marcus Okafor", /^Reactivate/);

    await screen.findByText("Marcus Okafor can sign in again");
    expect(await fetchAgent()).toMatchObject({ active: true });
  });
});

describe("a role change", () => {
  test("can leave a promoted agent their assignments", async () => {
    await company.manager.createAssignment({ agent_id: company.agent.id });
    await renderTeam();
    await selectRowAction("Marcus Okafor", "Change role to manager");
    await pressButton(/^Give 1 unfinished assignment to/);
    await selectOption(/^Leave with Marcus Okafor/);

    await pressButton("Make manager");

    expect(
      await screen.findByLabelText(/^Marcus Okafor, Manager · 1 unfinished/),
    ).toBeVisible();
  });

  test("closes a demoted manager's form for another agent's assignment", async () => {
    const { server, manager, agent, otherAgent } = company;
    const { id } = await manager.createAssignment({ agent_id: otherAgent.id });
    await manager.api.put(`/team/${agent.id}/role`, { role: "manager" });
    await renderApp({
      server,
      user: manager,
      initialUrl: `/assignments/${id}/attempt`,
    });
    await screen.findByRole("button", { name: "Save attempt" });

    await agent.api.put(`/team/${manager.id}/role`, { role: "agent" });

    await screen.findByText("You’re now an agent");
    await pressButton("Got it");
    expect(await screen.findByText(/isn’t in your list/)).toBeVisible();
  });
});
