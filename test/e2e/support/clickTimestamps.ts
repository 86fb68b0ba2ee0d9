/**
 * An init script that gives clicks the timestamps of a user's taps: 5 s apart, or 200 ms
 * within a double click. Playwright clicks so fast that the app would otherwise take two
 * clicks at one position for a double tap.
 */
export const CLICK_TIMESTAMP_SCRIPT = `{
  let timeStamp = 0;
  addEventListener("click", (event) => {
    timeStamp += event.detail > 1 ? 200 : 5000;
    Object.defineProperty(event, "timeStamp", { value: timeStamp });
  }, { capture: true });
}`;
