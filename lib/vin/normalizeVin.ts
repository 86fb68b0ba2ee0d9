/** Upper-cases typed or pasted text, and removes its spaces and hyphens. */
export function normalizeVin(text: string): string {
  return text.replace(/[\s-]/g, "").toUpperCase();
}
