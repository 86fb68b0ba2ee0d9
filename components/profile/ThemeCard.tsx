import type { ReactNode } from "react";

import { ChoiceGroup, type ChoiceOption } from "@/components/form/ChoiceGroup";
import { Card } from "@/components/ui/Card";
import { useThemeSetting, type ThemePreference } from "@/context/ThemeContext";
import { useLocalWrite } from "@/hooks/useSave";

const THEME_OPTIONS: ChoiceOption<ThemePreference>[] = [
  { value: "system", label: "Auto", icon: "contrast" },
  { value: "light", label: "Light", icon: "sunny" },
  { value: "dark", label: "Dark", icon: "moon" },
];

export function ThemeCard(): ReactNode {
  const { preference, setPreference } = useThemeSetting();
  const runLocalWrite = useLocalWrite();
  return (
    <Card title="Theme">
      <ChoiceGroup
        label="Theme"
        options={THEME_OPTIONS}
        columnCount={3}
        value={preference}
        onChange={(value) => runLocalWrite(() => setPreference(value))}
      />
    </Card>
  );
}
