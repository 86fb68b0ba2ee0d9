/** Client for the development server's /dev routes, shared by Jest and Playwright. */
import axios from "axios";

import type { User } from "@/lib/api/types";

export type Account = User & { password: string };

interface UserRequest {
  role: User["role"];
  display_name?: string;
}

interface SentMessage {
  channel: "email" | "mobile";
  recipient: string;
  body: string;
}

/** Returns TEST_API_URL, or else starts this run's temporary server. */
export async function getRealServerUrl(): Promise<string> {
  if (process.env.TEST_API_URL) return process.env.TEST_API_URL;
  const { data } = await axios.post(process.env.TEST_SERVER_LAUNCHER_URL!);
  if (data.error) throw new Error(data.error);
  return data.url;
}

async function getDevUrl(path: string) {
  return `${await getRealServerUrl()}/dev/${path}`;
}

/** Returns one account with a generated username and password per entry of `users`. */
export async function createCompany(request: {
  name?: string;
  users: UserRequest[];
}) {
  const response = await axios.post<{ company_id: string; users: Account[] }>(
    await getDevUrl("companies"),
    request,
  );
  return response.data;
}

/** The e-mails or text messages sent to `recipient` so far, oldest first. */
export async function getMessages(recipient: string) {
  const response = await axios.get<SentMessage[]>(await getDevUrl("messages"), {
    params: { recipient },
  });
  return response.data;
}

/** Makes every later e-mail or text message to `recipient` fail. */
export async function rejectMessages(recipient: string) {
  await axios.post(await getDevUrl("undeliverable-recipients"), { recipient });
}

/** Moves every stored timestamp of the company `seconds` into the past. */
export async function shiftTime(companyId: string, seconds: number) {
  await axios.post(await getDevUrl(`companies/${companyId}/shift-time`), {
    seconds,
  });
}

export interface Backup {
  company_id: string;
  index: number;
}

export async function createBackup(companyId: string) {
  const url = await getDevUrl(`companies/${companyId}/backups`);
  return (await axios.post<Backup>(url)).data;
}

/** Restores one company as `finish-restore` would, which ends its sessions. */
export async function restoreBackup(
  backup: Backup,
  { isMediaLost = false, headers = {} } = {},
) {
  await axios.post(
    await getDevUrl("restores"),
    {
      ...backup,
      is_media_lost: isMediaLost,
    },
    { headers },
  );
}
