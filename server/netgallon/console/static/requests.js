const REQUEST_TIMEOUT_MS = 15_000;
const csrfToken = document.querySelector('meta[name="csrf-token"]').content;

/** A response with an error status. `message` is the server's reason. */
export class RefusalError extends Error {}

async function sendRequest(url, options) {
  const response = await fetch(url, {
    ...options,
    headers: { Accept: 'application/json' },
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  // Without a session, loading the page redirects to sign-in.
  if (response.status === 401) location.reload();
  if (!response.ok) throw new RefusalError((await response.json()).reason);
  return response;
}

export async function fetchJson(url) {
  return (await sendRequest(url)).json();
}

export async function postForm(url, fields = {}) {
  const body = new URLSearchParams({ ...fields, csrf_token: csrfToken });
  await sendRequest(url, { method: 'POST', body });
}

/** Calls `refresh` now and after each interval, and shows the banner while it fails. */
export async function startPolling(refresh, intervalMs) {
  const banner = document.getElementById('connection-banner');
  try {
    await refresh();
    banner.hidden = true;
  } catch {
    banner.hidden = false;
  }
  setTimeout(startPolling, intervalMs, refresh, intervalMs);
}
