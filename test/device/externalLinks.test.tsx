import { Platform } from "react-native";

import {
  openAppSettings,
  openInMaps,
  openPhoneCall,
} from "@/lib/device/externalLinks";
import { fakeLinking } from "@/test/support/mocks/linking";

test("the address reaches the map app as one encoded query", async () => {
  await openInMaps({ address: "Main & 5th #2", lat: null, lng: null });

  expect(fakeLinking.getOpenedUrls()).toEqual([
    Platform.select({
      ios: "https://maps.apple.com/?q=Main%20%26%205th%20%232",
      android: "geo:0,0?q=Main%20%26%205th%20%232",
    }),
  ]);
});

test("coordinates centre the search for the address", async () => {
  await openInMaps({ address: "Alder", lat: 33.4, lng: 0 });

  expect(fakeLinking.getOpenedUrls()).toEqual([
    Platform.select({
      ios: "https://maps.apple.com/?q=Alder&sll=33.4,0",
      android: "geo:33.4,0?q=Alder",
    }),
  ]);
});

test("without an address the coordinates are the query", async () => {
  await openInMaps({ address: " ", lat: 33.4, lng: -111.8 });

  expect(fakeLinking.getOpenedUrls()[0]).toContain("?q=33.4%2C-111.8");
});

test.each([
  ["+1 (480) 555-0142", "tel:+14805550142"],
  ["480.555.0142 ext. 12", "tel:4805550142,12"],
])("%s is dialled as %s", async (phoneNumber, expectedUrl) => {
  await openPhoneCall(phoneNumber);

  expect(fakeLinking.getOpenedUrls()).toEqual([expectedUrl]);
});

test("a call rejects on a device without a dialler", async () => {
  fakeLinking.failNextUrl();

  await expect(openPhoneCall("4805550142")).rejects.toThrow("no application");
});

test("the app's settings page opens", async () => {
  await openAppSettings();

  expect(fakeLinking.getSettingsOpenCount()).toBe(1);
});
