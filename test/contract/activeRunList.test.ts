/** server/tests/run_lists/test_active_period.py runs the same cases. */
import { findCurrentRunList } from "@/lib/runLists/currentRunList";
import cases from "@/test/contract/activeRunListCases.json";
import {
  createAssignmentFixture,
  createRunListFixture,
} from "@/test/support/fixtures";

test.each(cases)(
  "a list for January 8 at $local_time, selected: $is_selected, is active: $is_active",
  ({ local_time, is_selected, is_active }) => {
    const assignment = createAssignmentFixture();
    const runList = createRunListFixture(
      {
        date: "2027-01-08",
        selected_at: is_selected ? "2027-01-07T12:00:00Z" : null,
      },
      [assignment.id],
    );
    const state = {
      runLists: new Map([[runList.id, runList]]),
      assignments: new Map([[assignment.id, assignment]]),
    };

    const current = findCurrentRunList(
      runList.agent_id,
      state,
      Date.parse(local_time),
    );

    expect(current !== undefined).toBe(is_active);
  },
);
