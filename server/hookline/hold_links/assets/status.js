// Updates the status in place. Without scripts, the whole page reloads instead.
const REFRESH_INTERVAL_MS = 3000;
const REQUEST_TIMEOUT_MS = 15000;
const REVOKED_LINK_STATUS = 410;

const statusElement = document.getElementById("status");
const errorElement = document.getElementById("refresh-error");

async function refreshStatus() {
  const response = await fetch(location.href, {
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  if (response.status === REVOKED_LINK_STATUS) return location.reload();
  if (!response.ok) throw new Error(`expected status 200, got ${response.status}`);
  const page = new DOMParser().parseFromString(await response.text(), "text/html");
  const newStatusElement = page.getElementById("status");
  // A screen reader announces every replacement.
  if (!newStatusElement.isEqualNode(statusElement)) {
    statusElement.replaceChildren(...newStatusElement.childNodes);
  }
}

async function pollStatus() {
  try {
    await refreshStatus();
    errorElement.hidden = true;
  } catch {
    errorElement.hidden = false;
  }
  setTimeout(pollStatus, REFRESH_INTERVAL_MS);
}

setTimeout(pollStatus, REFRESH_INTERVAL_MS);
