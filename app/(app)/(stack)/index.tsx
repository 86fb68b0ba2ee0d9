import type { ReactNode } from "react";

import { HomeScreen } from "@/components/home/HomeScreen";

export default function HomeRoute(): ReactNode {
  return <HomeScreen />;
}
