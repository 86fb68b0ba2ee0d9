import { z } from "zod";

import { MAX_NAME_LENGTH } from "@/constants/limits";
import type { Assignment, Signature, User } from "@/lib/api/types";
import { createRequiredTextSchema } from "@/lib/forms/fieldSchemas";

export type SignerRole = Signature["signer_role"];

export const SIGNER_ROLE_LABELS: Record<SignerRole, string> = {
  agent: "Agent",
  debtor: "Debtor",
  tow_driver: "Tow driver",
  storage_lot: "Storage lot",
};

/** Pen strokes in pad units, which do not depend on the size of the screen. */

export const PAD_WIDTH = 600;
export const PAD_HEIGHT = 400;
/** The minimum stroke length, which excludes an accidental touch and admits initials. */
const MIN_SIGNATURE_LENGTH = 80;

export interface Point {
  x: number;
  y: number;
}

export interface Stroke {
  /** SVG path data. */
  path: string;
  length: number;
}

function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

/** Joins the midpoints of `points` with quadratic curves, which removes the corners. */
export function createStroke(points: Point[]): Stroke {
  let [previous] = points;
  if (!previous) return { path: "", length: 0 };
  let path = `M${formatPoint(previous)}`;
  let length = 0;
  for (const point of points.slice(1)) {
    const midpoint = {
      x: (previous.x + point.x) / 2,
      y: (previous.y + point.y) / 2,
    };
    path += `Q${formatPoint(previous)} ${formatPoint(midpoint)}`;
    length += Math.hypot(point.x - previous.x, point.y - previous.y);
    previous = point;
  }
  return { path: `${path}L${formatPoint(previous)}`, length };
}

export function isSignatureDrawn(strokes: Stroke[]): boolean {
  return (
    strokes.reduce((total, { length }) => total + length, 0) >=
    MIN_SIGNATURE_LENGTH
  );
}

const signerRoleSchema = z.enum([
  "agent",
  "debtor",
  "tow_driver",
  "storage_lot",
]);

/** The route parameters, which are untrusted because a deep link can set them. */
export const signatureParametersSchema = z.object({
  /** The id that a report has reserved for this signature. */
  signatureId: z.uuid().optional().catch(undefined),
  role: signerRoleSchema.catch("agent"),
});

export const signatureFormSchema = z.object({
  id: z.string(),
  signer_role: signerRoleSchema,
  signer_name: createRequiredTextSchema(
    MAX_NAME_LENGTH,
    "Enter the signer’s name",
  ),
  strokes: z
    .custom<Stroke[]>()
    .refine(isSignatureDrawn, "Sign in the box first"),
  /** The stored image of `strokes`, which a second try after a failed save reuses. */
  image_photo_id: z.string().nullable(),
});

export type SignatureFormValues = z.infer<typeof signatureFormSchema>;

/** `role` is the one with which the form opened. */
export function getSignatureDraftKey(
  assignmentId: string,
  role: SignerRole,
): string {
  return `signature:${assignmentId}:${role}`;
}

export function getDefaultSignerName(
  role: SignerRole,
  assignment: Assignment,
  user: User,
): string {
  if (role === "agent") return user.display_name;
  return role === "debtor" ? assignment.debtor_name : "";
}

/** It was taken for a report that has since changed, removed it or been deleted. */
export function isSignatureDetached(
  { condition_reports }: Assignment,
  { id, is_for_report }: Signature,
): boolean {
  return (
    is_for_report &&
    !condition_reports.some(({ signature_ids }) => signature_ids.includes(id))
  );
}
