import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from "react";
import { useColorScheme } from "react-native";
import { z } from "zod";

import { COLORS, type Colors, type ColorScheme } from "@/constants/theme";
import { useAdapters } from "@/context/AdaptersContext";
import { useRequiredContext } from "@/context/useRequiredContext";

const THEME_PREFERENCE_KEY = "hookline:theme_preference";

const themePreferenceSchema = z
  .enum(["system", "light", "dark"])
  .catch("system");
export type ThemePreference = z.infer<typeof themePreferenceSchema>;

interface ThemeSetting {
  preference: ThemePreference;
  setPreference(preference: ThemePreference): Promise<void>;
}

/** Nest a provider to render a subtree, such as a dark banner, in the other scheme. */
export const ColorSchemeContext = createContext<ColorScheme>("light");
const ThemeSettingContext = createContext<ThemeSetting | null>(null);

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const { storage } = useAdapters();
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const [preference, setPreference] = useState<ThemePreference>("system");

  useEffect(() => {
    storage
      .getItem(THEME_PREFERENCE_KEY)
      .then((value) => setPreference(themePreferenceSchema.parse(value)))
      .catch((error: unknown) =>
        console.warn(`${THEME_PREFERENCE_KEY} could not be read`, error),
      );
  }, [storage]);

  const setting = useMemo<ThemeSetting>(
    () => ({
      preference,
      setPreference: (newPreference) => {
        setPreference(newPreference);
        return storage.setItem(THEME_PREFERENCE_KEY, newPreference);
      },
    }),
    [preference, storage],
  );

  return (
    <ThemeSettingContext value={setting}>
      <ColorSchemeContext
        value={preference === "system" ? systemScheme : preference}
      >
        {children}
      </ColorSchemeContext>
    </ThemeSettingContext>
  );
}

export function useTheme(): { scheme: ColorScheme; colors: Colors } {
  const scheme = useContext(ColorSchemeContext);
  return { scheme, colors: COLORS[scheme] };
}

export function useThemeSetting(): ThemeSetting {
  return useRequiredContext(ThemeSettingContext, "ThemeProvider");
}
