/** User-facing messages for rejected uploads. */
import { isAxiosError } from "axios";

import { MAX_IMPORT_FILE_BYTES } from "@/constants/limits";
import { describeFailure } from "@/lib/api/failureMessages";
import { getRequestFailure } from "@/lib/api/requestFailure";
import type { RequestFailure, Schemas } from "@/lib/api/types";
import { formatNumber } from "@/lib/format/text";

const BYTES_PER_MEGABYTE = 1024 * 1024;
export const MAX_FILE_SIZE_TEXT = `${MAX_IMPORT_FILE_BYTES / BYTES_PER_MEGABYTE} MB`;

const SAVE_AGAIN_TEXT =
  "Open it in a spreadsheet program and save it as Excel (.xlsx) or CSV UTF-8.";
const COPY_ORDERS_TEXT =
  "Copy just the list into a new workbook and choose that.";
const SPLIT_FILE_TEXT = "Split it into smaller files and import each one.";

type SpreadsheetRejection = Schemas["InvalidSpreadsheetResponse"];

interface ErrorText {
  title: string;
  message: string;
}

export class FileTooLargeError extends Error {
  constructor(byteCount: number) {
    super(
      `byteCount must be at most ${MAX_IMPORT_FILE_BYTES}, got ${byteCount}`,
    );
  }
}

const FILE_TOO_LARGE_TEXT: ErrorText = {
  title: `This file is over ${MAX_FILE_SIZE_TEXT}`,
  message: SPLIT_FILE_TEXT,
};

/** Undefined for a cause that a newer server has added. */
function describeRejection({
  cause,
  limit,
  row_number,
}: SpreadsheetRejection): ErrorText | undefined {
  const limitText = formatNumber(limit ?? 0);
  const textsByCause: Record<SpreadsheetRejection["cause"], ErrorText> = {
    damaged_file: {
      title: "This file is damaged",
      message:
        "It may not have finished downloading. Download it again, or ask the client for a new copy.",
    },
    empty_file: {
      title: "This file is empty",
      message: "Check that you chose the right file and that it was saved.",
    },
    file_too_large: FILE_TOO_LARGE_TEXT,
    malformed_csv: {
      title: `Row ${row_number} has a stray quotation mark`,
      message: "Remove it, or ask the client for the list as Excel (.xlsx).",
    },
    no_data_rows: {
      title: "This file has headings but no rows",
      message:
        "Check that you chose the right file and that the rows are below the headings.",
    },
    no_header: {
      title: "This file has no column headings",
      message:
        "Add a first row that names the columns, such as Account, Borrower and Address.",
    },
    password_protected: {
      title: "This file has a password",
      message: "Open it in Excel and save a copy without the password.",
    },
    pdf_file: {
      title: "This is a PDF",
      message: "Ask the client for the list as Excel (.xlsx) or CSV.",
    },
    sheet_too_large: {
      title: "A sheet is too large to read",
      message: `A stray cell far from the list is the usual cause. ${COPY_ORDERS_TEXT}`,
    },
    too_many_columns: {
      title: `This file has over ${limitText} columns`,
      message: "Delete the columns you don’t need and save it again.",
    },
    too_many_rows: {
      title: `This file has over ${limitText} rows`,
      message: SPLIT_FILE_TEXT,
    },
    too_many_sheets: {
      title: `This file has over ${limitText} sheets`,
      message: COPY_ORDERS_TEXT,
    },
    unknown_delimiter: {
      title: "This text isn’t in columns",
      message:
        "Separate its values with commas, semicolons or tabs, or save it as Excel (.xlsx).",
    },
    unpacked_too_large: {
      title: "This workbook holds too much data",
      message: COPY_ORDERS_TEXT,
    },
    unsupported_format: {
      title: "This isn’t an Excel or CSV file",
      message: SAVE_AGAIN_TEXT,
    },
    wrong_code_page: {
      title: "Some letters in this file can’t be read",
      message: SAVE_AGAIN_TEXT,
    },
  };
  return textsByCause[cause];
}

export function describeUploadError(error: unknown): ErrorText {
  const failure = getRequestFailure(error);
  if (
    error instanceof FileTooLargeError ||
    failure.code === "request_too_large"
  )
    return FILE_TOO_LARGE_TEXT;
  const rejection =
    failure.code === "invalid_spreadsheet" &&
    isAxiosError<SpreadsheetRejection>(error)
      ? error.response?.data
      : undefined;
  return (
    (rejection && describeRejection(rejection)) ?? {
      title: "The upload didn’t finish",
      message: describeFailure(failure),
    }
  );
}

/** For a request that names a staged file. */
export function describeImportFailure(failure: RequestFailure): string {
  if ("status_count" in failure.fields)
    return "This sheet has too many different statuses. Check which column is matched to Status, or split the file by client.";
  return failure.code === "not_found"
    ? "This upload has expired. Choose the file again; nothing will be added twice."
    : describeFailure(failure);
}
