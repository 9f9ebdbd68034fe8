body {
  height: 100dvh;
}
#connection-banner {
  border-radius: 0;
  text-align: center;
}
.workspace {
  display: grid;
  flex: 1;
  grid-template: minmax(0, 1fr) / 310px minmax(0, 1fr) 300px;
  min-height: 0;
}
.no-thread {
  grid-column: 2 / -1;
}
#queue,
aside {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 24px;
  padding: 20px;
  overflow-y: auto;
  background: var(--surface);
}
#queue {
  border-right: 1px solid var(--border);
}
aside {
  border-left: 1px solid var(--border);
}
#queue section,
aside section {
  display: grid;
  gap: 8px;
}
#queue h2,
aside h2 {
  display: flex;
  align-items: center;
  gap: 8px;
  font-size: 15px;
}

.queue-entry {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  align-items: start;
  gap: 4px 8px;
  padding: 12px 14px;
  border: 1px solid var(--border);
  border-radius: 14px;
}
.queue-entry:hover {
  background: var(--background);
}
.queue-entry[aria-current] {
  border-color: var(--accent);
  background: var(--accent-tint);
}
.preview {
  grid-column: 1 / -1;
  overflow: hidden;
  font-size: 13px;
  text-overflow: ellipsis;
  white-space: nowrap;
}

#thread {
  display: flex;
  flex-direction: column;
  min-height: 0;
}
#thread > header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px 16px;
  padding: 12px 20px;
  border-bottom: 1px solid var(--border);
  background: var(--surface);
}
#controls {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
  min-height: 44px;
}
/* column-reverse anchors the scroll position to the newest message. */
#transcript {
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
  padding: 20px;
  overflow-y: auto;
  outline-offset: -2px;
}
#transcript > div,
#messages {
  display: grid;
  gap: 14px;
}
#load-earlier {
  justify-self: center;
}
.message {
  display: grid;
  justify-items: start;
  gap: 4px;
}
.bubble {
  max-width: min(540px, 88%);
  padding: 10px 14px;
  border: 1px solid var(--border);
  border-radius: 16px 16px 16px 6px;
  background: var(--surface);
  font-size: 15px;
  white-space: pre-wrap;
}
.from-agent {
  justify-items: end;
  text-align: right;
}
.from-agent .bubble {
  border-color: transparent;
  border-radius: 16px 16px 6px;
  background: var(--accent-fill);
  color: #fff;
  text-align: start;
}
.status-change {
  justify-self: center;
  padding: 3px 12px;
  border-radius: 14px;
  background: var(--neutral-tint);
  text-align: center;
}
#typing {
  font-style: italic;
}
#action-error {
  margin: 0 20px 12px;
}
#composer {
  display: flex;
  align-items: end;
  gap: 12px;
  padding: 14px 20px;
  border-top: 1px solid var(--border);
  background: var(--surface);
}
#composer textarea {
  max-height: 200px;
  field-sizing: content;
  resize: none;
}

.hero {
  display: grid;
  gap: 2px;
  padding: 18px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: linear-gradient(135deg, #1e293b, #0f172a);
  color: #e8eef9;
  font-size: 13px;
}
.hero strong {
  color: #fff;
  font-size: 28px;
  letter-spacing: -0.5px;
}
aside dl {
  display: grid;
  grid-template-columns: max-content 1fr;
  gap: 6px 16px;
}
aside dt {
  color: var(--text-secondary);
}
aside dd {
  font-weight: 600;
  text-align: right;
}
aside code {
  font-size: 11px;
  user-select: all;
}

@media (max-width: 1020px) {
  body {
    height: auto;
  }
  .workspace {
    display: flex;
    flex-direction: column;
  }
  #thread {
    height: 78dvh;
    min-height: 420px;
  }
  #queue {
    flex: 1;
    order: 1;
  }
  #queue,
  aside {
    border: 0;
    border-top: 1px solid var(--border);
  }
  .no-thread {
    display: none;
  }
}
