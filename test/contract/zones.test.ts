import { findZone } from "@/lib/zones/matching";
import {
  createZone,
  fetchAddressZone,
  fetchZones,
} from "@/lib/zones/zoneRequests";
import {
  createContractCompany,
  type ContractCompany,
} from "@/test/contract/contractClient";
import { EL_PASO, GLENDALE, MESA } from "@/test/zones/zoneFixtures";

const ZONES = [
  { name: "Mesa", ...MESA, radius_miles: 8 },
  { name: "Tempe", lat: 33.4, lng: -111.93, radius_miles: 8 },
  { name: "Valley", lat: 33.4, lng: -111.85, radius_miles: 40 },
];
const MESA_ADDRESS = "12 Elm St, Mesa, AZ 85204";

let company: ContractCompany;
beforeAll(async () => {
  company = await createContractCompany();
  for (const zone of ZONES) await createZone(company.manager.api, zone);
});

test.each([
  [{ address: MESA_ADDRESS }, "Mesa"],
  [{ address: "300 Kiln Rd, Tempe, AZ" }, "Tempe"],
  [{ address: MESA_ADDRESS, lat: 33.4, lng: -111.85 }, "Mesa"],
  [{ address: MESA_ADDRESS, lat: 33.4, lng: -111.88 }, "Tempe"],
  [{ address: MESA_ADDRESS, ...GLENDALE }, "Valley"],
  [{ address: MESA_ADDRESS, ...EL_PASO }, undefined],
  [{ address: "P.O. Box 12, Mesa, AZ 85204" }, undefined],
  [{ address: `PO Box 12, ${MESA_ADDRESS}` }, "Mesa"],
  [{ address: "Behind the feed store" }, undefined],
])("both sides put %j in the zone %s", async (fields, expectedName) => {
  const { api, getAssignment } = company.manager;
  const assignment = await getAssignment(await company.addAssignment(fields));

  const matches = [
    findZone(await fetchZones(api), assignment),
    await fetchAddressZone(api, fields),
  ];

  expect(matches.map((zone) => zone?.name)).toEqual([
    expectedName,
    expectedName,
  ]);
});
