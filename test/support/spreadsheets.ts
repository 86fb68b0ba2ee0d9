/** CSV files with fictional assignments. */

const FIRST_NAMES = ["José", "Ana", "Marcus", "Renée", "Dale", "Priya", "Tom"];
const LAST_NAMES = ["Peña", "Whitfield", "Brandt", "Nakamura", "O'Neil"];
const STREETS = ["Alder Court", "W Juniper Ave", "N Quarry Rd"];
const VEHICLES = [
  "2019 Ford F-150",
  "2003 Honda Accord",
  "2021 Nissan Altima",
  "2020 Jeep Wrangler",
];

/** Valid rows with the case numbers A-1 to A-`rowCount`. */
export function buildCleanCsv(
  rowCount: number,
  caseNumberHeader = "Account #",
) {
  const rows = Array.from(
    { length: rowCount },
    (_, index) => `A-${index + 1},Ana Ruiz,12 Elm St`,
  );
  return [`${caseNumberHeader},Borrower,Address`, ...rows].join("\n");
}

function createAssignmentCells(index: number, overrides = {}) {
  return {
    "CLIENT ACCOUNT NUMBER": `SV-${40_001 + index}`,
    "first name": FIRST_NAMES[index % FIRST_NAMES.length],
    "last name": ` ${LAST_NAMES[index % LAST_NAMES.length]} `,
    Street: `${100 + index} ${STREETS[index % STREETS.length]}`,
    City: "Boston",
    State: "MA",
    ZIP: "2134",
    YMM: VEHICLES[index % VEHICLES.length],
    "Identification Number": `1hgcm82633a${100_000 + index}`,
    "License Plate": `7ab${1_000 + index}`,
    "Days Late": String(60 + (index % 90)),
    Status: "Active",
    ...overrides,
  };
}

/**
 * A Windows-1252 list with semicolons, a title, empty rows and a total. Of its `rowCount`
 * rows, the last 4 are invalid and the one before them repeats the first.
 */
export function buildUntidyCsv(rowCount: number) {
  const defects = [
    { "CLIENT ACCOUNT NUMBER": "1.23E+15" },
    { "Identification Number": "1HGCM82633AOO4352" },
    { "first name": "", "last name": "" },
    { Status: "Paid" },
    { "CLIENT ACCOUNT NUMBER": "sv-40001" },
  ];
  const rows = Array.from({ length: rowCount }, (_, index) =>
    Object.values(
      createAssignmentCells(index, defects[rowCount - 1 - index]),
    ).join(";"),
  );
  const header = Object.keys(createAssignmentCells(0)).join(";");
  const lines = [
    "Repossession list, week 2",
    "",
    header,
    ...rows,
    ";;;",
    `Total;${rowCount}`,
  ];
  return Buffer.from(lines.join("\r\n"), "latin1");
}
