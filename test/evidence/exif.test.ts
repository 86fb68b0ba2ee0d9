import { parseExifCoordinates, parseExifTime } from "@/lib/evidence/exif";

test("a time with an offset is exact", () => {
  const exif = {
    DateTimeOriginal: "2024:03:09 23:40:12",
    OffsetTimeOriginal: "-07:00",
  };

  expect(parseExifTime(exif)).toEqual(new Date("2024-03-10T06:40:12Z"));
});

test("a time without an offset is local", () => {
  expect(parseExifTime({ DateTimeOriginal: "2024:03:09 23:40:12" })).toEqual(
    new Date(2024, 2, 9, 23, 40, 12),
  );
});

test.each([
  null,
  {},
  { DateTimeOriginal: "0000:00:00 00:00:00" },
  { DateTimeOriginal: "0001:01:01 00:00:00" },
  { DateTimeOriginal: "9999:01:02 00:00:00" },
])("%j has no usable time", (exif) => {
  expect(parseExifTime(exif)).toBeNull();
});

test.each([
  ["unsigned", 33.4, 111.8, { lat: 33.4, lng: -111.8 }],
  ["signed", 33.4, -111.8, { lat: 33.4, lng: -111.8 }],
  ["withheld", 0, 0, null],
  ["out-of-range", 95, 111.8, null],
])(
  "%s coordinates %d N, %d W give %j",
  (_, GPSLatitude, GPSLongitude, expectedCoordinates) => {
    const exif = {
      GPSLatitude,
      GPSLatitudeRef: "N",
      GPSLongitude,
      GPSLongitudeRef: "W",
    };

    expect(parseExifCoordinates(exif)).toEqual(expectedCoordinates);
  },
);
