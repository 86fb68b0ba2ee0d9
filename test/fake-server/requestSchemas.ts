/** Validates requests with the schemas in the real server's OpenAPI file. */
import { z } from "zod";

import type { Schemas, SyncOperation } from "@/lib/api/types";
import openApiDocument from "@/server/openapi.json";
import {
  FakeApiError,
  requireCondition,
} from "@/test/fake-server/FakeApiError";

const OPENAPI_PREFIX = "#/components/schemas/";
const $defs = JSON.parse(
  JSON.stringify(openApiDocument.components.schemas).replaceAll(
    OPENAPI_PREFIX,
    "#/$defs/",
  ),
);
const validators = new Map<string, z.ZodType>();

function getValidator(schemaName: string) {
  if (!validators.has(schemaName))
    validators.set(
      schemaName,
      z.fromJSONSchema({ ...$defs[schemaName], $defs }),
    );
  return validators.get(schemaName)!;
}

function normalizeText(key: string, value: unknown) {
  if (typeof value !== "string" || key.endsWith("password")) return value;
  return key === "vin" ? value.trim().toUpperCase() : value.trim();
}

function validateBody(schemaName: string, body: unknown) {
  const normalizedBody = JSON.parse(
    JSON.stringify(body ?? null),
    normalizeText,
  );
  const { error } = getValidator(schemaName).safeParse(normalizedBody);
  if (!error) return normalizedBody;
  const fieldNames = error.issues.flatMap((issue) =>
    issue.code === "unrecognized_keys"
      ? issue.keys
      : issue.path.join(".").replace(/^payload\./, ""),
  );
  throw new FakeApiError("validation_failed", fieldNames);
}

export function parseRequest<Name extends keyof Schemas>(
  schemaName: Name,
  body: unknown,
): Schemas[Name] {
  return validateBody(schemaName, body);
}

export function parseOperation(envelope: SyncOperation): SyncOperation {
  const schemaName = Object.keys($defs).find((name) => {
    const { table, op } = $defs[name].properties ?? {};
    return (
      op &&
      table.const === envelope.table &&
      (op.enum ?? [op.const]).includes(envelope.op)
    );
  });
  requireCondition(schemaName, "validation_failed", "op");
  return validateBody(schemaName, envelope);
}
