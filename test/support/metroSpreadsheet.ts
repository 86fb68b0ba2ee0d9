/** A client's file of fictional orders across Greater Phoenix. */

const ZIP_CODES_BY_CITY = {
  Phoenix:
    "85003 85006 85008 85009 85013 85015 85016 85017 85018 85020 85021 85022 85023 85027 85029 85031 85032 85033 85035 85037 85040 85041 85042 85043 85044 85051",
  Mesa: "85201 85202 85203 85205 85206 85207 85208 85209 85210 85212",
  Glendale: "85301 85302 85303 85304 85308",
  Chandler: "85224 85225 85226 85249",
  Gilbert: "85233 85234 85295 85297",
  Tempe: "85281 85282 85283",
  Scottsdale: "85251 85254 85257 85260",
  Peoria: "85345 85382",
  Surprise: "85374 85379",
  Avondale: "85323",
  Goodyear: "85338",
  Buckeye: "85326",
  "Apache Junction": "85120",
  "Queen Creek": "85142",
};
const LOCALITIES = Object.entries(ZIP_CODES_BY_CITY).flatMap(
  ([city, zipCodes]) =>
    zipCodes.split(" ").map((zipCode) => `${city},AZ,${zipCode}`),
);
const VEHICLES = [
  "2019,Ford,F-150",
  "2023,Nissan,Sentra",
  "2021,Honda,Pilot",
  "2018,Ram,1500",
  "2020,Kia,Sorento",
  "2022,Chevrolet,Silverado 1500",
  "2017,Jeep,Compass",
];
const NAMES = ["Ana Delgado", "Lee Whitford", "Sam Okoro", "Jo Brandt"];

/** The address, city, state, ZIP code, latitude and longitude cells. */
function getLocationCells(index: number) {
  const street = `${100 + index} E Alder St`;
  if (index % 200 === 7) return "Behind the feed store,,,,,";
  if (index % 300 === 11) return "PO Box 12,Mesa,AZ,85204,,";
  if (index % 600 === 13) return `${street},El Paso,TX,79901,,`;
  if (index % 12 === 0) return `${street},Mesa,AZ,85204,,`;
  if (index % 20 === 1) {
    const [lat, lng] = [
      33.42 + (index % 23) / 100,
      (index % 17) / 100 - 112.17,
    ];
    return `${street},Phoenix,AZ,,${lat.toFixed(3)},${lng.toFixed(3)}`;
  }
  const localityIndex = (index + Math.floor(index / 7)) % LOCALITIES.length;
  return `${street},${LOCALITIES[localityIndex]},,`;
}

/** Of 1,800 rows, 150 share a ZIP code, 15 cannot be placed and 3 are in Texas. */
export function buildMetroCsv(rowCount: number, accountPrefix = "SV") {
  const rows = Array.from({ length: rowCount }, (_, index) =>
    [
      `${accountPrefix}-${10_000 + index}`,
      NAMES[index % NAMES.length],
      getLocationCells(index),
      VEHICLES[index % VEHICLES.length],
      `CKT${1000 + (index % 9000)}`,
    ].join(),
  );
  return [
    "Account #,Borrower,Address,City,State,Zip,Latitude,Longitude,Year,Make,Model,Plate",
    ...rows,
  ].join("\n");
}
