:root {
  color-scheme: light dark;
  --background: light-dark(#f5f6f8, #0f141c);
  --surface: light-dark(#ffffff, #19212d);
  --border: light-dark(#dfe3e9, #2d3848);
  --text: light-dark(#111827, #eef1f6);
  --muted: light-dark(#586174, #9ca8ba);
  --accent: light-dark(#1d4ed8, #8fb4ff);
  --accent-surface: light-dark(#e6edfd, #1e2f52);
}
* {
  box-sizing: border-box;
}
body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font:
    15px/1.5 system-ui,
    sans-serif;
}
header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 32px;
  padding: 12px 24px;
  background: var(--surface);
  border-bottom: 1px solid var(--border);
}
nav {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
}
nav a {
  padding: 8px 14px;
  border-radius: 8px;
  color: var(--muted);
  font-weight: 600;
  text-decoration: none;
}
nav a[aria-current] {
  background: var(--accent-surface);
  color: var(--accent);
}
main {
  max-width: 1040px;
  margin: 0 auto;
  padding: 8px 24px 48px;
}
a {
  color: var(--accent);
  overflow-wrap: anywhere;
}
pre {
  font: inherit;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
table,
details,
form.stacked,
.empty {
  margin-bottom: 12px;
  background: var(--surface);
  border: 1px solid var(--border);
  border-radius: 12px;
}
table {
  width: 100%;
  border-spacing: 0;
}
th,
td {
  padding: 10px 16px;
  text-align: left;
}
th {
  color: var(--muted);
  font-size: 13px;
}
td {
  border-top: 1px solid var(--border);
}
details {
  padding: 12px 16px;
}
summary {
  cursor: pointer;
}
form.inline {
  display: inline-flex;
  margin-block: 2px;
  gap: 8px;
}
form.stacked {
  display: grid;
  gap: 12px;
  max-width: 480px;
  padding: 20px;
}
form.stacked label {
  display: grid;
  gap: 4px;
  font-weight: 600;
}
input,
select,
button {
  min-width: 0;
  min-height: 40px;
  padding: 0 12px;
  border: 1px solid var(--border);
  border-radius: 8px;
  background: var(--surface);
  color: inherit;
  font: inherit;
}
button {
  border: 0;
  background: var(--accent);
  color: var(--surface);
  font-weight: 600;
  cursor: pointer;
}
.badge,
.flash {
  background: var(--accent-surface);
  color: var(--accent);
  font-weight: 600;
}
.badge {
  padding: 2px 10px;
  border-radius: 999px;
  font-size: 13px;
}
.flash {
  padding: 12px 16px;
  border-radius: 12px;
}
.empty {
  padding: 40px 16px;
  color: var(--muted);
  text-align: center;
}
.muted {
  color: var(--muted);
  font-weight: 400;
}
