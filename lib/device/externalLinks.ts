/** Each function rejects when no installed app handles the link, as on a tablet without a dialler. */
import * as Linking from "expo-linking";
import { Platform } from "react-native";

export interface MapDestination {
  address: string;
  lat: number | null;
  lng: number | null;
}

function buildMapUrl({ address, lat, lng }: MapDestination): string {
  const position = lat === null || lng === null ? null : `${lat},${lng}`;
  const query = encodeURIComponent(address.trim() || (position ?? ""));
  if (Platform.OS === "android") return `geo:${position ?? "0,0"}?q=${query}`;
  const searchUrl = `https://maps.apple.com/?q=${query}`;
  return position ? `${searchUrl}&sll=${position}` : searchUrl;
}

/** Searches for `address` near the coordinates, or for the coordinates if it is empty. */
export async function openInMaps(destination: MapDestination): Promise<void> {
  await Linking.openURL(buildMapUrl(destination));
}

/** An extension ("x12", "ext. 12") is dialled after a pause. */
export async function openPhoneCall(phoneNumber: string): Promise<void> {
  const dialString = phoneNumber.replace(/x/i, ",").replace(/[^\d+,]/g, "");
  await Linking.openURL(`tel:${dialString}`);
}

export async function openAppSettings(): Promise<void> {
  await Linking.openSettings();
}
