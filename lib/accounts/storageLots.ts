/** The company's storage lots, and the form with which a manager changes them. */
import type { AxiosInstance } from "axios";
import { z } from "zod";

import {
  MAX_ADDRESS_LENGTH,
  MAX_CAPTION_LENGTH,
  MAX_PHONE_LENGTH,
} from "@/constants/limits";
import { INVALID_PHONE_MESSAGE } from "@/lib/accounts/users";
import type { Schemas, StorageLot } from "@/lib/api/types";
import { sendWriteRequest } from "@/lib/api/writeRequests";
import { formatPhoneNumber } from "@/lib/format/text";
import {
  createRequiredTextSchema,
  createTextSchema,
} from "@/lib/forms/fieldSchemas";
import type { ServerFieldError } from "@/lib/forms/serverFieldErrors";
import { findRecord } from "@/lib/store/pending/childRecords";

export function listActiveLots(lots: readonly StorageLot[]): StorageLot[] {
  return lots.filter(({ active }) => active);
}

/** A push response can name a lot before a pull has brought it. */
export function getLotName(lots: readonly StorageLot[], lotId: string): string {
  return findRecord(lots, lotId)?.name ?? "a new lot";
}

export const storageLotSchema = z.object({
  name: createRequiredTextSchema(MAX_ADDRESS_LENGTH, "Enter the lot’s name"),
  address: createTextSchema(MAX_ADDRESS_LENGTH),
  phone: createTextSchema(MAX_PHONE_LENGTH).transform((phone) => phone || null),
  hours: createTextSchema(MAX_CAPTION_LENGTH),
  active: z.boolean(),
});

export const STORAGE_LOT_FIELD_ERRORS: ServerFieldError<"name" | "phone">[] = [
  {
    code: "duplicate_value",
    field: "name",
    message: "Another lot has this name",
  },
  { code: "validation_failed", field: "phone", message: INVALID_PHONE_MESSAGE },
];

export function createStorageLotFormValues(
  lot?: StorageLot,
): z.input<typeof storageLotSchema> {
  return {
    name: lot?.name ?? "",
    address: lot?.address ?? "",
    phone: formatPhoneNumber(lot?.phone ?? ""),
    hours: lot?.hours ?? "",
    active: lot?.active ?? true,
  };
}

export function createStorageLot(
  api: AxiosInstance,
  data: Schemas["StorageLotCreationRequest"],
): Promise<StorageLot> {
  return sendWriteRequest(api, { method: "post", url: "/storage-lots", data });
}

export function updateStorageLot(
  api: AxiosInstance,
  lotId: string,
  data: Schemas["StorageLotChanges"],
): Promise<StorageLot> {
  return sendWriteRequest(api, {
    method: "patch",
    url: `/storage-lots/${lotId}`,
    data,
  });
}
