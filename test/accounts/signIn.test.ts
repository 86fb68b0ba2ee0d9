import { getLinkedAssignmentId, setPendingLink } from "@/lib/accounts/signIn";

const ID = "3f2b8c1e-7a4d-4e0b-9c55-0d6e1f2a3b4c";

test.each([
  [`hookline://assignments/${ID}`, ID],
  [`hookline:///assignments/${ID}?source=sms`, ID],
  [`hookline://assignments/${ID}/photos`, ID],
  [`exp://192.0.2.1:8081/--/assignments/${ID}`, ID],
  ["hookline:///", null],
  ["hookline://assignments/new", null],
])("%s names assignment %s", (url, expectedId) => {
  setPendingLink(url);

  expect(getLinkedAssignmentId()).toBe(expectedId);
});
