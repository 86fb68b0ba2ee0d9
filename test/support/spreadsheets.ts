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
 * rows, the last 3 are invalid, and the 2 before them are paid and a repeat of the first.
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

const DAILY_HEADER = "Account #,Borrower,Address,Vehicle,Plate,Repo Status";

export const MONDAY_CSV = `${DAILY_HEADER}
CS-1,Ana Ruiz,12 Elm St,2021 Nissan Altima,HHJ 3207,Active
CS-2,Lee Marsh,9 Oak St,2020 Kia Sorento,DHM 7302,Active
CS-3,Dale Brandt,418 Alder Court,2018 Ram 1500,CKT 4821,Active
CS-4,Priya Nair,77 W Quail Run,2022 Ford Escape,TMP 1180,Active
CS-5,Tom Whitfield,5 Fir St,2017 Honda CR-V,AAB 1200,Hold
CS-6,Pat Doe,31 Ash St,2019 Ford F-150,AAC 4410,Active
CS-7,Al Roe,7 Fir St,2018 Kia Soul,AAD 9031,Active`;

/** Stops CS-1 and CS-2, edits CS-3 and CS-4, resumes CS-5, omits CS-7 and adds three. */
export const TUESDAY_CSV = `${DAILY_HEADER}
CS-1,Ana Ruiz,12 Elm St,2021 Nissan Altima,HHJ 3207,Ch 13
CS-2,Lee Marsh,9 Oak St,2020 Kia Sorento,DHM 7302,Reinstated
CS-3,Dale Brandt,2210 S Kiln Rd,2018 Ram 1500,CKT 4821,Active
CS-4,Priya Nair,77 W Quail Run,2022 Ford Escape,BRV 6604,Active
CS-5,Tom Whitfield,5 Fir St,2017 Honda CR-V,AAB 1200,Active
CS-6,Pat Doe,31 Ash St,2019 Ford F-150,,Active
CS-8,Sam Lowe,60 Pine St,2020 Jeep Wrangler,AAE 5512,Active
CS-9,Kim Vance,14 Birch St,2023 Nissan Sentra,AAF 7720,PEND-L2
CS-10,Jo Hale,,2016 Honda Civic,AAG 1008,Hold`;
