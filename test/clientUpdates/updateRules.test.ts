import {
  buildDraftItems,
  describeApproval,
  describeDueDay,
  filterDrafts,
  isSendable,
} from "@/lib/clientUpdates/drafts";
import { listEmailActions } from "@/lib/clientUpdates/emailActions";
import {
  emailSettingsSchema,
  hasEmailSubscription,
} from "@/lib/clientUpdates/requests";
import { normalizeClient } from "@/lib/store/recordNormalization";
import { createClientFixture } from "@/test/support/fixtures";

const client = createClientFixture({ email: "repo@example.com" });
const draft = {
  id: "update",
  assignment_id: "assignment",
  client_id: client.id,
  client,
  case_number: "27-01142",
  debtor_name: "Ana Delgado",
  asset_description: "2019 Ford F-150",
  due_at: "2027-01-09T06:59:59Z",
  due_in_days: 0,
  text: "Open",
  text_digest: "digest",
  generated_text: "Open",
  source_digest: "digest",
  is_edit_outdated: false,
};

test("a draft of a merged client is listed under the remaining one", () => {
  const source = createClientFixture({ merged_into_id: client.id });
  const clients = new Map([source, client].map((row) => [row.id, row]));

  const [item] = buildDraftItems([{ ...draft, client_id: source.id }], clients);

  expect(item?.client).toBe(client);
});

test.each([
  [null, "delgado", 1],
  [client.id, "2701142", 1],
  [client.id, "toyota", 0],
  ["other", "", 0],
])(
  "client %s and search %j list %i drafts",
  (clientId, searchText, expectedCount) => {
    expect(filterDrafts([draft], clientId, searchText)).toHaveLength(
      expectedCount,
    );
  },
);

test.each([
  ["a current draft", {}, true],
  ["an outdated edit", { is_edit_outdated: true }, false],
  [
    "a draft without a recipient",
    { client: { ...client, email: null } },
    false,
  ],
])("whether %s is sendable", (_name, changes, expected) => {
  expect(isSendable({ ...draft, ...changes })).toBe(expected);
});

test("a partial approval says how many updates it left out", () => {
  expect(describeApproval({ approved_count: 3, email_count: 1 }, 5)).toBe(
    "Sending 3 updates in 1 e-mail. 2 left out: changed, or already approved.",
  );
});

test.each([
  [-2, "2 days late"],
  [0, "Due today"],
  [1, "Due tomorrow"],
  [3, "Due in 3 days"],
])("due_in_days %i reads %s", (dueInDays, expectedLabel) => {
  expect(describeDueDay(dueInDays)).toBe(expectedLabel);
});

test.each([
  ["accepted", null, []],
  ["sending", null, []],
  ["queued", "unreachable", ["send", "cancel"]],
  ["failed", "rejected", ["send", "cancel"]],
  ["failed", "report_too_large", ["cancel"]],
  ["unknown", "interrupted", ["mark_received", "send"]],
] as const)(
  "a %s e-mail with reason %s offers %j",
  (status, reason, expectedActions) => {
    const options = listEmailActions({
      kind: "recovery_report",
      status,
      reason,
    });

    expect(options.map(({ action }) => action)).toEqual(expectedActions);
  },
);

test("opting in requires an address", () => {
  const values = { ...client, email: "", gets_hook_emails: true };

  expect(emailSettingsSchema.safeParse(values).error?.issues).toMatchObject([
    { path: ["email"] },
  ]);
});

test("a client cached by an earlier version gets no e-mails", () => {
  const cachedClient = { ...client };
  Reflect.deleteProperty(cachedClient, "update_interval_days");

  expect(hasEmailSubscription(normalizeClient(cachedClient))).toBe(false);
});
