import { renderFragment } from './fragments.js';
import { fetchJson, startPolling } from './requests.js';

const POLL_INTERVAL_MS = 3000;

const queue = document.getElementById('queue');
const pageTitle = document.title;

async function refreshQueue() {
  const { html, waitingCount } = await fetchJson(queue.dataset.url);
  renderFragment(queue, html);
  document.title = waitingCount > 0 ? `(${waitingCount}) ${pageTitle}` : pageTitle;
}

void startPolling(refreshQueue, POLL_INTERVAL_MS);
