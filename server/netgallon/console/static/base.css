/* The colors are those of the app, in constants/colors.ts. */
:root {
  color-scheme: light dark;
  --background: light-dark(#f9fafb, #111827);
  --surface: light-dark(#fff, #1e293b);
  --muted: light-dark(#f3f4f6, #2a3649);
  --border: light-dark(#e5e7eb, #374151);
  --text: light-dark(#111827, #f9fafb);
  --text-secondary: light-dark(#4b5563, #b4bdcb);
  --accent: light-dark(#2563eb, #60a5fa);
  --accent-tint: light-dark(#eaf2ff, #1a3157);
  --accent-fill: #2563eb;
  --success: light-dark(#047857, #34d399);
  --success-tint: light-dark(#dff7ea, #123b35);
  --warning: light-dark(#a84d08, #fbbf24);
  --warning-tint: light-dark(#fef4d7, #3d3319);
  --danger: light-dark(#b91c1c, #fa8585);
  --danger-tint: light-dark(#fde9e9, #44232c);
  --neutral: light-dark(#4b5563, #cbd5e1);
  --neutral-tint: light-dark(#edeff3, #2a3649);
}
* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}
body {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  background: var(--background);
  color: var(--text);
  font:
    14px/1.45 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
h1 {
  font-size: 22px;
  letter-spacing: -0.4px;
}
h2 {
  font-size: 17px;
  letter-spacing: -0.2px;
}
ol,
ul {
  padding: 0;
  list-style: none;
}
a {
  color: inherit;
  text-decoration: none;
}
small {
  font-size: 12px;
}
small,
.muted {
  color: var(--text-secondary);
}

button,
.button {
  display: inline-grid;
  flex: none;
  place-items: center;
  min-height: 44px;
  padding: 0 18px;
  border: 1px solid transparent;
  border-radius: 12px;
  background: var(--text);
  color: var(--background);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
button.secondary {
  border-color: var(--border);
  background: var(--surface);
  color: var(--text);
}
button:hover,
.button:hover {
  opacity: 0.85;
}
button:disabled {
  opacity: 0.45;
  cursor: default;
}
label {
  display: grid;
  gap: 6px;
  font-weight: 600;
}
input,
textarea {
  width: 100%;
  min-height: 44px;
  padding: 10px 14px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--background);
  color: inherit;
  font: inherit;
  font-size: 15px;
  font-weight: 400;
}
:is(input, textarea):focus-visible {
  outline-offset: -1px;
}
::placeholder {
  color: var(--text-secondary);
}
[aria-invalid] {
  border-color: var(--danger);
  outline-color: var(--danger);
}

.card {
  padding: 20px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}
.badge {
  flex: none;
  padding: 2px 8px;
  border-radius: 8px;
  background: var(--neutral-tint);
  color: var(--neutral);
  font-size: 12px;
  font-weight: 600;
  letter-spacing: 0;
}
.banner {
  padding: 12px 14px;
  border-radius: 12px;
  font-weight: 500;
}
.accent {
  background: var(--accent-tint);
  color: var(--accent);
}
.success {
  background: var(--success-tint);
  color: var(--success);
}
.warning {
  background: var(--warning-tint);
  color: var(--warning);
}
.danger {
  background: var(--danger-tint);
  color: var(--danger);
}
.empty-state {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 6px;
  padding: 56px 20px;
  text-align: center;
}
.empty-state img {
  margin-bottom: 14px;
}

.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  font-size: 18px;
  font-weight: 700;
  letter-spacing: -0.3px;
}
.top-bar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 32px;
  padding: 10px 20px;
  border-bottom: 1px solid var(--border);
  background: var(--surface);
}
.top-bar nav {
  display: flex;
  gap: 4px;
}
.top-bar nav a {
  padding: 12px 16px;
  border-radius: 12px;
  color: var(--text-secondary);
  font-weight: 600;
}
.top-bar nav a:hover {
  background: var(--muted);
}
.top-bar nav a[aria-current] {
  background: var(--accent-tint);
  color: var(--accent);
}
.top-bar form {
  display: flex;
  align-items: center;
  gap: 14px;
  margin-left: auto;
}
.centered {
  display: grid;
  flex: 1;
  place-items: center;
  padding: 16px;
}
.dialog {
  display: grid;
  gap: 18px;
  width: min(400px, 100%);
  padding: 28px;
  border-radius: 24px;
  box-shadow: 0 4px 24px rgb(0 0 0 / 6%);
}

@media (max-width: 760px) {
  .top-bar {
    column-gap: 8px;
    padding: 8px 12px;
  }
  .top-bar nav {
    order: 1;
    width: 100%;
  }
  .top-bar .brand .badge,
  .agent-name {
    display: none;
  }
}
