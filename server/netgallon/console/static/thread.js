import { renderFragment } from './fragments.js';
import { fetchJson, postForm, RefusalError, startPolling } from './requests.js';

const POLL_INTERVAL_MS = 1000;
const TYPING_INTERVAL_MS = 3000;

const { messagesUrl, typingUrl } = document.getElementById('thread').dataset;
const messageList = document.getElementById('messages');
const controls = document.getElementById('controls');
const loadEarlierButton = document.getElementById('load-earlier');
const actionError = document.getElementById('action-error');
const composer = document.getElementById('composer');
const replyInput = composer.querySelector('textarea');

let lastSequence = 0;
let earlierCursor = null;
let typingSentAt = 0;
// Kept after a failure, so that sending the same text again cannot store it twice.
let unconfirmedReply = null;

function setEarlierCursor(cursor) {
  earlierCursor = cursor;
  loadEarlierButton.hidden = cursor === null;
}

async function refreshThread() {
  const afterSequence = lastSequence;
  const page = await fetchJson(`${messagesUrl}?afterSequence=${afterSequence}`);
  // A concurrent refresh has already appended some of these messages.
  if (afterSequence !== lastSequence) return;
  // When more than a page is new, the list restarts from the newest page and so has no gap.
  if (page.nextCursor !== null) {
    messageList.replaceChildren();
    setEarlierCursor(page.nextCursor);
  }
  messageList.insertAdjacentHTML('beforeend', page.messagesHtml.trim());
  lastSequence = page.lastSequence;
  renderFragment(controls, page.controlsHtml);
  document.getElementById('typing').hidden = !page.isUserTyping;
  for (const field of composer.elements) field.disabled = !page.isAssigned;
  replyInput.placeholder = page.isAssigned ? 'Write a reply' : 'Join the chat to reply';
}

async function loadEarlierMessages() {
  const cursor = earlierCursor;
  const page = await fetchJson(`${messagesUrl}?${new URLSearchParams({ cursor })}`);
  if (cursor !== earlierCursor) return;
  messageList.insertAdjacentHTML('afterbegin', page.messagesHtml);
  setEarlierCursor(page.nextCursor);
}

async function sendReply() {
  const body = replyInput.value.trim();
  if (!body || replyInput.readOnly) return;
  if (unconfirmedReply?.body !== body) {
    unconfirmedReply = { body, clientMessageId: crypto.randomUUID() };
  }
  replyInput.readOnly = true;
  try {
    await postForm(messagesUrl, unconfirmedReply);
  } finally {
    replyInput.readOnly = false;
  }
  unconfirmedReply = null;
  replyInput.value = '';
  typingSentAt = 0;
  document.getElementById('transcript').scrollTop = 0;
}

async function runAction(action) {
  actionError.hidden = true;
  try {
    await action();
  } catch (error) {
    actionError.textContent =
      error instanceof RefusalError ? error.message : "We couldn't reach Netgallon. Try again.";
    actionError.hidden = false;
  }
  // The polling loop reports a failed refresh.
  await refreshThread().catch(() => undefined);
}

controls.addEventListener('click', async ({ target }) => {
  const { action, url } = target.dataset;
  if (!action) return;
  const fields = { join: {}, takeOver: { isTakeover: true }, close: { sequence: lastSequence } };
  target.disabled = true;
  await runAction(() => postForm(url, fields[action]));
  target.disabled = false;
  replyInput.focus();
});

loadEarlierButton.addEventListener('click', () => runAction(loadEarlierMessages));

composer.addEventListener('submit', (event) => {
  event.preventDefault();
  void runAction(sendReply);
});

replyInput.addEventListener('keydown', (event) => {
  if (event.key !== 'Enter' || event.shiftKey || event.isComposing) return;
  event.preventDefault();
  composer.requestSubmit();
});

replyInput.addEventListener('input', () => {
  if (Date.now() - typingSentAt < TYPING_INTERVAL_MS) return;
  typingSentAt = Date.now();
  postForm(typingUrl).catch(() => undefined);
});

window.addEventListener('beforeunload', (event) => {
  if (replyInput.value.trim()) event.preventDefault();
});

void startPolling(refreshThread, POLL_INTERVAL_MS);
