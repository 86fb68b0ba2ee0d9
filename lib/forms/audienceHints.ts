/** Says under a free-text field who reads it. The server's documents and export decide that. */
export const AUDIENCE_HINTS = {
  internal:
    "Only your company sees this, unless a manager includes it in a file.",
  history: "Only your company sees this, in the history.",
  client: "The client sees this on the recovery report and case file.",
  caseFile: "The client may see this in the case file.",
  debtor:
    "The debtor sees these items on the property inventory. The client doesn’t.",
} as const;
