/** The forms and requests with which a manager changes clients. */
import type { AxiosInstance } from "axios";
import { z } from "zod";

import {
  MAX_ADDRESS_LENGTH,
  MAX_EMAIL_LENGTH,
  MAX_NAME_LENGTH,
  MAX_PHONE_LENGTH,
} from "@/constants/limits";
import {
  INVALID_EMAIL_MESSAGE,
  INVALID_PHONE_MESSAGE,
} from "@/lib/accounts/users";
import type { Client, Schemas } from "@/lib/api/types";
import { sendWriteRequest } from "@/lib/api/writeRequests";
import { convertEmptyToNull } from "@/lib/assignments/fieldSchemas";
import { formatPhoneNumber } from "@/lib/format/text";
import {
  createRequiredTextSchema,
  createTextSchema,
} from "@/lib/forms/fieldSchemas";
import type { ServerFieldError } from "@/lib/forms/serverFieldErrors";

export const clientSchema = z.object({
  name: createRequiredTextSchema(MAX_NAME_LENGTH, "Enter the client’s name"),
  address: createTextSchema(MAX_ADDRESS_LENGTH),
  phone: createTextSchema(MAX_PHONE_LENGTH).transform(convertEmptyToNull),
  email: createTextSchema(MAX_EMAIL_LENGTH).transform(convertEmptyToNull),
  active: z.boolean(),
});

export const mergeSchema = z.object({
  target_id: z.string().min(1, "Choose the client to keep"),
});

export const CLIENT_FIELD_ERRORS: ServerFieldError<
  "name" | "phone" | "email"
>[] = [
  {
    code: "duplicate_value",
    field: "name",
    message:
      "Another client has or had this name. If they’re the same, merge them.",
  },
  { code: "validation_failed", field: "phone", message: INVALID_PHONE_MESSAGE },
  { code: "validation_failed", field: "email", message: INVALID_EMAIL_MESSAGE },
];

export function createClientFormValues(
  client?: Client,
): z.input<typeof clientSchema> {
  return {
    name: client?.name ?? "",
    address: client?.address ?? "",
    phone: formatPhoneNumber(client?.phone ?? ""),
    email: client?.email ?? "",
    active: client?.active ?? true,
  };
}

export function createClient(
  api: AxiosInstance,
  data: Schemas["ClientCreationRequest"],
): Promise<Client> {
  return sendWriteRequest(api, { method: "post", url: "/clients", data });
}

export function updateClient(
  api: AxiosInstance,
  clientId: string,
  data: Schemas["ClientChanges"],
): Promise<Client> {
  return sendWriteRequest(api, {
    method: "patch",
    url: `/clients/${clientId}`,
    data,
  });
}

export function mergeClient(
  api: AxiosInstance,
  clientId: string,
  data: Schemas["ClientMergeRequest"],
): Promise<Client> {
  return sendWriteRequest(api, {
    method: "post",
    url: `/clients/${clientId}/merge`,
    data,
  });
}
