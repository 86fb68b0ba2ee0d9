import type { IconName } from "@/components/ui/Icon";
import type { MainStackRoute } from "@/hooks/navigation/mainStack";
import type { User } from "@/lib/api/types";

export interface Destination {
  label: string;
  icon: IconName;
  pathname: string;
  /** Null for the home screen. */
  route: MainStackRoute | null;
  /** Hides the destination from a company that does not use this feature. */
  feature?: "lots" | "clientUpdates";
}

const ASSIGNMENTS_DESTINATION: Destination = {
  label: "Assignments",
  icon: "car-sport",
  pathname: "/assignments",
  route: { name: "assignments/index" },
};

const LOT_DESTINATION: Destination = {
  label: "Lot",
  icon: "key",
  pathname: "/lot",
  route: { name: "lot" },
  feature: "lots",
};

const WORK_DESTINATIONS: Record<User["role"], Destination[]> = {
  agent: [
    { label: "Home", icon: "home", pathname: "/", route: null },
    {
      label: "Nearby",
      icon: "map",
      pathname: "/nearby",
      route: { name: "(agent)", params: { screen: "nearby" } },
    },
    ASSIGNMENTS_DESTINATION,
    {
      label: "Run Lists",
      icon: "list",
      pathname: "/run-lists",
      route: { name: "(agent)", params: { screen: "run-lists/index" } },
    },
    LOT_DESTINATION,
  ],
  manager: [
    { label: "Dispatch", icon: "grid", pathname: "/", route: null },
    ASSIGNMENTS_DESTINATION,
    LOT_DESTINATION,
    {
      label: "Updates due",
      icon: "mail",
      pathname: "/updates",
      route: { name: "(manager)", params: { screen: "updates" } },
      feature: "clientUpdates",
    },
  ],
};

const OFFICE_DESTINATIONS: Destination[] = [
  {
    label: "Clients",
    icon: "briefcase",
    pathname: "/clients",
    route: { name: "(manager)", params: { screen: "clients/index" } },
  },
  {
    label: "Reports",
    icon: "stats-chart",
    pathname: "/statistics",
    route: { name: "(manager)", params: { screen: "statistics/index" } },
  },
  {
    label: "Team",
    icon: "people",
    pathname: "/team",
    route: { name: "(manager)", params: { screen: "team" } },
  },
  {
    label: "Company settings",
    icon: "business",
    pathname: "/company",
    route: { name: "(manager)", params: { screen: "company" } },
  },
];

const ACCOUNT_DESTINATIONS: Destination[] = [
  {
    label: "Sync queue",
    icon: "cloud-upload",
    pathname: "/sync-queue",
    route: { name: "sync-queue" },
  },
  {
    label: "Profile",
    icon: "person",
    pathname: "/profile",
    route: { name: "profile" },
  },
];

export const DESTINATION_GROUPS: Record<User["role"], Destination[][]> = {
  agent: [WORK_DESTINATIONS.agent, ACCOUNT_DESTINATIONS],
  manager: [
    WORK_DESTINATIONS.manager,
    OFFICE_DESTINATIONS,
    ACCOUNT_DESTINATIONS,
  ],
};

/** The destination that `pathname` names or lies below. */
export function findDestination(
  role: User["role"],
  pathname: string,
): Destination | undefined {
  return DESTINATION_GROUPS[role]
    .flat()
    .find(
      (destination) =>
        pathname === destination.pathname ||
        pathname.startsWith(`${destination.pathname}/`),
    );
}
