import { GeistMono_600SemiBold } from "@expo-google-fonts/geist-mono/600SemiBold";
import { Outfit_400Regular } from "@expo-google-fonts/outfit/400Regular";
import { Outfit_600SemiBold } from "@expo-google-fonts/outfit/600SemiBold";
import { Outfit_700Bold } from "@expo-google-fonts/outfit/700Bold";
import { Outfit_800ExtraBold } from "@expo-google-fonts/outfit/800ExtraBold";
import Ionicons from "@expo/vector-icons/Ionicons";

/** Imported per weight, since each package's index bundles all of its files. */
export const FONT_ASSETS = {
  GeistMono_600SemiBold,
  Outfit_400Regular,
  Outfit_600SemiBold,
  Outfit_700Bold,
  Outfit_800ExtraBold,
  ...Ionicons.font,
};
