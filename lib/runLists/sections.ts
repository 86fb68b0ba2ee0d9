import type { RunList } from "@/lib/api/types";
import { compareShifts, getLocalDate } from "@/lib/runLists/shifts";

interface RunListSection {
  title: string;
  data: RunList[];
}

/** Groups by date, with the lists nearest to today first in each section. */
export function groupRunLists(
  runLists: Iterable<RunList>,
  nowMs: number,
): RunListSection[] {
  const today = getLocalDate(nowMs);
  const sortedLists = [...runLists].sort(compareShifts);
  return [
    { title: "Today", data: sortedLists.filter(({ date }) => date === today) },
    { title: "Upcoming", data: sortedLists.filter(({ date }) => date > today) },
    {
      title: "Earlier",
      data: sortedLists.filter(({ date }) => date < today).reverse(),
    },
  ].filter(({ data }) => data.length > 0);
}
