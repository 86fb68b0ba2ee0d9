/** The Lot screen's lists, search and due rows. */
import compact from "lodash/compact";
import sortBy from "lodash/sortBy";

import type { Assignment, Notice, User } from "@/lib/api/types";
import { describeAsset } from "@/lib/assignments/labels";
import {
  normalizeSearchText,
  searchAssignments,
} from "@/lib/assignments/search";
import { formatCount, joinDetails, summarizeNames } from "@/lib/format/text";
import {
  getLotEntry,
  getLotStatus,
  isDisposalDue,
  isInventoryDue,
  type LotEntry,
} from "@/lib/lots/lotEntries";
import { canRecordLotWork } from "@/lib/rules/lotState";
import { listOpenNotices } from "@/lib/rules/notices";
import { isReleasable } from "@/lib/rules/releaseState";
import { memoizeByRecord } from "@/lib/store/memoizeByRecord";
import { describeTimeLeft } from "@/lib/towing/noticeLabels";

export type DueView = "inventory_due" | "disposal_due";
export type LotView =
  "stored" | "arriving" | "releasable" | "property" | DueView;

/** `all` has every towed vehicle, so that a search also finds those that no view lists. */
export type LotBoard = Record<LotView | "all", LotEntry[]>;

/** The inventory must be taken before its notice is due. */
function findInventoryNotice({ assignment }: LotEntry): Notice | undefined {
  return listOpenNotices(assignment).find(
    ({ notice_type }) => notice_type === "inventory",
  );
}

/** Each list starts with the earliest deadline, if any, and then the latest tow. */
export function buildLotBoard(
  assignments: Iterable<Assignment>,
  user: User,
  serverNowMs: number,
): LotBoard {
  const entries = [...assignments]
    .filter((assignment) => canRecordLotWork(user, assignment))
    .map(getLotEntry)
    .sort((first, second) => (second.towedAtMs ?? 0) - (first.towedAtMs ?? 0));
  return {
    all: entries,
    stored: entries.filter(
      (entry) => getLotStatus(entry, serverNowMs) === "stored",
    ),
    arriving: entries.filter(
      (entry) => getLotStatus(entry, serverNowMs) === "arriving",
    ),
    releasable: entries.filter(({ assignment }) =>
      isReleasable(assignment, serverNowMs),
    ),
    property: entries.filter(({ heldItems }) => heldItems.length > 0),
    inventory_due: sortBy(
      entries.filter((entry) => isInventoryDue(entry, serverNowMs)),
      (entry) => findInventoryNotice(entry)?.due_at,
    ),
    disposal_due:
      user.role === "manager"
        ? entries.filter((entry) => isDisposalDue(entry, serverNowMs))
        : [],
  };
}

const listSlotLabels = memoizeByRecord(({ placement, heldItems }: LotEntry) =>
  compact([placement?.event.space, ...heldItems.map(({ bin }) => bin)]).map(
    (label) => normalizeSearchText(label),
  ),
);

/** A whole space or bin label matches first, since "B4" is also part of many VINs. */
export function searchLotEntries(
  entries: LotEntry[],
  search: string,
): LotEntry[] {
  const label = normalizeSearchText(search);
  const assignments = entries.map(({ assignment }) => assignment);
  return [
    ...new Set([
      ...entries.filter((entry) => listSlotLabels(entry).includes(label)),
      ...searchAssignments(assignments, search).map(getLotEntry),
    ]),
  ];
}

/** Another vehicle that is stored in `space` of the lot. */
export function findSpaceOccupant(
  assignments: Iterable<Assignment>,
  target: { assignmentId: string; lotId: string | null; space: string },
): Assignment | undefined {
  const label = normalizeSearchText(target.space);
  if (!label) return undefined;
  return [...assignments].find((assignment) => {
    const { placement } = getLotEntry(assignment);
    return (
      placement?.status === "stored" &&
      placement.event.storage_lot_id === target.lotId &&
      normalizeSearchText(placement.event.space) === label &&
      assignment.id !== target.assignmentId
    );
  });
}

const DUE_TITLE_FORMATTERS: Record<DueView, (count: number) => string> = {
  inventory_due: (count) =>
    `${formatCount(count, "inventory", "inventories")} not taken`,
  disposal_due: (count) =>
    `${formatCount(count, "order")} with unclaimed property`,
};

export function describeDueEntries(
  view: DueView,
  entries: LotEntry[],
  serverNowMs: number,
): { title: string; subtitle: string } {
  const notice =
    view === "inventory_due" && entries[0] && findInventoryNotice(entries[0]);
  return {
    title: DUE_TITLE_FORMATTERS[view](entries.length),
    subtitle: joinDetails(
      summarizeNames(
        entries.map(({ assignment }) => describeAsset(assignment)),
      ),
      notice && describeTimeLeft(notice, serverNowMs),
    ),
  };
}
