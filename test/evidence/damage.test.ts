import { readFileSync } from "node:fs";

import { DIAGRAM_AREAS } from "@/lib/evidence/damage";

test("the diagram's areas are those that the PDF positions", () => {
  const source = readFileSync(
    "server/hookline/documents/damage_diagram.py",
    "utf8",
  );
  const pdfAreas = [...source.matchAll(/^ {4}"(.+)": \(\d+, \d+\),$/gm)].map(
    ([, area]) => area,
  );
  expect(DIAGRAM_AREAS).toEqual(pdfAreas);
});
