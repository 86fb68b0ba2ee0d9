/** The fictional phones that Hookline 1.0.0 wrote. */
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import type { ServerConnection } from "@/test/support/createInMemorySyncAdapters";
import { TestPhone } from "@/test/support/TestPhone";

export const CAPTURE_TIME = new Date("2027-01-09T17:47:19Z");

export type Role = "agent" | "manager";

function getFixtureDirectory(role: Role) {
  return join(__dirname, "1.0.0", role);
}

function readStorage(role: Role): {
  token: string;
  values: Record<string, string>;
} {
  const path = join(getFixtureDirectory(role), "storage.json");
  return JSON.parse(readFileSync(path, "utf8"));
}

/** The values that the release stored in `collection`, by id. */
export function readReleasedEntries<Value>(role: Role, collection: string) {
  const entries = new Map<string, Value>();
  for (const [key, text] of Object.entries(readStorage(role).values)) {
    const [, id] = key.split(`:v1:${collection}:`);
    if (id) entries.set(id, JSON.parse(text));
  }
  return entries;
}

/** An offline phone on which the app was updated, and has not started yet. */
export function createReleasedPhone(
  role: Role,
  connection: ServerConnection = { httpAdapter: "http" },
) {
  const phone = new TestPhone(connection);
  const { storage, tokenStore, photoFiles } = phone.adapters;
  const { token, values } = readStorage(role);
  const directory = getFixtureDirectory(role);
  phone.network.isOffline = true;
  tokenStore.token = token;
  storage.values = new Map(Object.entries(values));

  const paths = readdirSync(directory, { recursive: true, encoding: "utf8" });
  for (const path of paths.filter((name) => name.endsWith(".jpg")))
    photoFiles.files.set(path, {
      sourceUri: join(directory, path),
      maxEdgePx: 16,
    });
  photoFiles.getUploadFile = async (path) =>
    new Blob([readFileSync(photoFiles.files.get(path)!.sourceUri)], {
      type: "image/jpeg",
    });
  return phone;
}
