import type { CodePage, ImportField } from "@/lib/imports/importRequests";

export const IMPORT_FIELD_LABELS: Record<ImportField, string> = {
  case_number: "Case number",
  client_name: "Client name",
  debtor_name: "Debtor name",
  debtor_first_name: "First name",
  debtor_middle_name: "Middle name",
  debtor_last_name: "Last name",
  address: "Address",
  address_line_2: "Address line 2",
  city: "City",
  state: "State",
  zip_code: "ZIP code",
  year_make_model: "Year, make, model",
  year: "Year",
  make: "Make",
  model: "Model",
  vin: "VIN",
  plate: "Plate",
  colour: "Colour",
  asset_type: "Asset type",
  serial_number: "Serial number",
  status: "Status",
  notes: "Notes",
  lat: "Latitude",
  lng: "Longitude",
};

export const CODE_PAGE_LABELS: Record<CodePage, string> = {
  cp1252: "Saved on Windows",
  mac_roman: "Saved on a Mac",
  cp850: "Saved as MS-DOS",
  cp1250: "Central European",
  cp1251: "Cyrillic",
  cp1253: "Greek",
  cp1254: "Turkish",
};
