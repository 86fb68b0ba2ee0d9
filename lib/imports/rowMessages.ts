/** Display text for a preview row and its errors. */
import { MIN_YEAR, VIN_LENGTH } from "@/constants/limits";
import { ADDRESS_TYPE_LABELS } from "@/lib/addresses/labels";
import type { Schemas } from "@/lib/api/types";
import {
  ASSIGNMENT_TYPE_LABELS,
  formatAppointment,
} from "@/lib/assignments/assignmentTypes";
import { ASSET_TYPE_LABELS } from "@/lib/assignments/labels";
import { formatNumber, joinDetails, quoteText } from "@/lib/format/text";
import { IMPORT_FIELD_LABELS } from "@/lib/imports/columnMapping";
import type { ImportRow } from "@/lib/imports/importRequests";

export function describeRowIssue({
  reason,
  field,
  value,
  max_length,
  related_row_number,
}: Schemas["ImportRowIssue"]): string {
  const label = field ? IMPORT_FIELD_LABELS[field] : "A value";
  const subject = `${label} ${quoteText(value)}`;
  switch (reason) {
    case "above_header":
      return "Not an assignment: it’s above the headings.";
    case "repeated_header":
      return "Not an assignment: it repeats the headings.";
    case "total_row":
      return "Not an assignment: it’s a total.";
    case "heading":
      return "Not an assignment: it’s a heading.";
    case "inactive_status":
      return "Not added, because of its status.";
    case "unanswered_status":
      return "Not added until you say what its status means.";
    case "already_exists":
      return `You have this order as ${value}.`;
    case "repeated_in_file":
      return `Same case number as row ${related_row_number}, which is used instead.`;
    case "cell_error":
      return `${label} shows the spreadsheet error ${value}. Type in the real value.`;
    case "converted_to_date":
      return `${subject} was turned into a date. Format the column as Text and type it again.`;
    case "different_header":
      return `A list with other columns starts at row ${related_row_number}. Move it to its own sheet.`;
    case "extra_cells":
      return "This row has more values than there are headings. Look for an extra comma.";
    case "invalid_appointment":
      return `${subject} isn’t set: it needs a date and a time, like 1/12/2027 2:30 PM.`;
    case "invalid_coordinate":
      return `${subject} isn’t a map position. Use decimal degrees, or clear it.`;
    case "invalid_value":
      return `${subject} isn’t allowed. Correct it or clear it.`;
    case "invalid_vin":
      return `${subject} must be ${VIN_LENGTH} letters and digits, without I, O or Q. Correct it or clear it.`;
    case "invalid_year":
      return `${subject} must be between ${MIN_YEAR} and next year. Correct it or clear it.`;
    case "missing_value":
      return `${label} is empty. Fill it in.`;
    case "scientific_notation":
      return `${subject} lost its last digits in the spreadsheet. Format the column as Text and type it again.`;
    case "too_long":
      return `${label} is over ${formatNumber(max_length ?? 0)} characters. Shorten it.`;
    case "uncalculated_formula":
      return `${label} is a formula with no result. Open the file in Excel and save it.`;
    case "unknown_assignment_type":
      return `${subject} isn’t set: it must be one of ${Object.values(ASSIGNMENT_TYPE_LABELS).join(", ")}.`;
    case "unknown_asset_type":
      return `${subject} isn’t known. Use one of: ${Object.values(ASSET_TYPE_LABELS).join(", ")}.`;
  }
}

/** A row that was not mapped has no title, and its cells as its only detail. */
export function summarizeRow({ field_values, addresses, issues }: ImportRow): {
  title: string;
  details: string[];
} {
  const { case_number, debtor_name, year, make, model, plate, address } =
    field_values;
  const asset = [year, make, model].filter(Boolean).join(" ");
  const addressLines =
    addresses.length > 0
      ? addresses.map((row) =>
          joinDetails(ADDRESS_TYPE_LABELS[row.address_type], row.address_text),
        )
      : [address];
  const { assignment_type, appointment_at } = field_values;
  const typeLabels: Record<string, string> = ASSIGNMENT_TYPE_LABELS;
  const typeText = joinDetails(
    assignment_type && typeLabels[assignment_type],
    appointment_at && formatAppointment(appointment_at),
  );
  const cells = issues.find(({ field }) => field === null)?.value;
  return {
    title: joinDetails(case_number, debtor_name),
    details: [
      joinDetails(asset, plate),
      ...addressLines,
      typeText,
      cells,
    ].flatMap((detail) => detail || []),
  };
}
