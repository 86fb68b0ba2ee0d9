import type { Signature } from "@/lib/api/types";

export type SignerRole = Signature["signer_role"];

export const SIGNER_ROLE_LABELS: Record<SignerRole, string> = {
  agent: "Agent",
  debtor: "Debtor",
  tow_driver: "Tow driver",
  storage_lot: "Storage lot",
};
