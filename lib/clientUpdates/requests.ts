/** The routes of client updates and e-mails, and the forms that write to them. */
import type { AxiosInstance } from "axios";
import { z } from "zod";

import { MAX_NOTE_LENGTH } from "@/constants/limits";
import type { Client, Schemas } from "@/lib/api/types";
import { sendWriteRequest } from "@/lib/api/writeRequests";
import { clientSchema } from "@/lib/assignments/clientForm";
import { createRequiredTextSchema } from "@/lib/forms/fieldSchemas";

export type UpdateDraft = Schemas["ClientUpdateDraft"];
export type UpdateSummary = Schemas["ClientUpdateSummary"];
export type ApprovalResult = Schemas["ClientUpdateApprovalResponse"];
export type ClientEmail = Schemas["ClientEmailRecord"];
export type EmailAction = Schemas["ClientEmailActionRequest"]["action"];

export function hasEmailSubscription(
  client: Pick<
    Client,
    "update_interval_days" | "gets_hook_emails" | "gets_report_emails"
  >,
): boolean {
  return (
    client.update_interval_days !== null ||
    client.gets_hook_emails ||
    client.gets_report_emails
  );
}

export const emailSettingsSchema = z
  .object({
    email: clientSchema.shape.email,
    update_interval_days: z.number().nullable(),
    gets_hook_emails: z.boolean(),
    gets_report_emails: z.boolean(),
  })
  .refine((values) => values.email !== null || !hasEmailSubscription(values), {
    path: ["email"],
    message: "Enter the address that gets these e-mails",
  });

export const draftSchema = z.object({
  text: createRequiredTextSchema(MAX_NOTE_LENGTH, "Enter the update"),
});

export async function fetchUpdateSummary(
  api: AxiosInstance,
): Promise<UpdateSummary> {
  return (await api.get<UpdateSummary>("/client-updates/summary")).data;
}

export async function fetchUpdateDrafts(
  api: AxiosInstance,
): Promise<UpdateDraft[]> {
  const { data } =
    await api.get<Schemas["ClientUpdateDraftsResponse"]>("/client-updates");
  return data.drafts;
}

export async function fetchClientEmails(
  api: AxiosInstance,
): Promise<ClientEmail[]> {
  const { data } =
    await api.get<Schemas["ClientEmailsResponse"]>("/client-emails");
  return data.emails;
}

export async function fetchApprovedUpdates(
  api: AxiosInstance,
  emailId: string,
): Promise<Schemas["ApprovedUpdate"][]> {
  const { data } = await api.get<Schemas["ApprovedUpdatesResponse"]>(
    `/client-emails/${emailId}/updates`,
  );
  return data.updates;
}

export function saveDraftText(
  api: AxiosInstance,
  { id, source_digest }: UpdateDraft,
  text: string,
): Promise<void> {
  return sendWriteRequest(api, {
    method: "put",
    url: `/client-updates/${id}/text`,
    data: { text, source_digest },
  });
}

export function approveDrafts(
  api: AxiosInstance,
  drafts: UpdateDraft[],
): Promise<ApprovalResult> {
  return sendWriteRequest(api, {
    method: "post",
    url: "/client-updates/approvals",
    data: {
      drafts: drafts.map(({ id, text_digest }) => ({ id, text_digest })),
    },
  });
}

export function applyEmailAction(
  api: AxiosInstance,
  { id, status_changed_at }: ClientEmail,
  action: EmailAction,
): Promise<Schemas["ClientEmailActionResponse"]> {
  return sendWriteRequest(api, {
    method: "post",
    url: `/client-emails/${id}/actions`,
    data: { action, status_changed_at },
  });
}
