import { getJsonObjects } from "@/lib/api/jsonShape";
import type { ChangeSet } from "@/lib/store/confirmedRecords";
import type { LocalDatabase } from "@/lib/store/localDatabase";

/** Which aggregates a response says that the user can see, and which not. */
interface Visibility {
  visibleIds: string[];
  isRemoved(id: string): boolean;
}

function getVisibility(response: ChangeSet, isFullSync: boolean): Visibility {
  const visibleIds = [
    ...getJsonObjects(response.assignments),
    ...getJsonObjects(response.run_lists),
    ...getJsonObjects(response.hold_alerts),
  ].map(({ id }) => id);
  const removedIds = getJsonObjects(response.tombstones).map(
    ({ record_id }) => record_id,
  );
  return {
    visibleIds,
    // The first page of a full sync has no tombstones.
    isRemoved: (id) =>
      isFullSync ? !visibleIds.includes(id) : removedIds.includes(id),
  };
}

function areContradictory(first: Visibility, second: Visibility): boolean {
  return (
    first.visibleIds.some(second.isRemoved) ||
    second.visibleIds.some(first.isRemoved)
  );
}

/**
 * Makes the order of overlapping responses irrelevant. `change_sequence` orders two versions
 * of an aggregate, but nothing orders a version and a removal. A response that contradicts
 * an overlapping one in that way is dropped, and its request is repeated.
 */
export class ResponseGuard {
  /** For each open request, the responses that have arrived since it left. */
  private readonly openRequests = new Set<Visibility[]>();

  constructor(private readonly database: LocalDatabase) {}

  /** `startRequest` must be idempotent, and the caller must apply the response. */
  async sendRequest<Response extends ChangeSet>(
    startRequest: () => Promise<Response>,
    { isFullSync = false } = {},
  ): Promise<Response> {
    const overlapping: Visibility[] = [];
    this.openRequests.add(overlapping);
    try {
      const response = await startRequest();
      const visibility = getVisibility(response, isFullSync);
      if (!overlapping.some((other) => areContradictory(other, visibility))) {
        for (const responses of this.openRequests) responses.push(visibility);
        return response;
      }
      await this.database.storeHoldAlerts(response.hold_alerts);
    } finally {
      this.openRequests.delete(overlapping);
    }
    return this.sendRequest(startRequest, { isFullSync });
  }
}
