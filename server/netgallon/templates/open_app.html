<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="referrer" content="no-referrer">
    <meta name="robots" content="noindex">
    <link rel="icon" href="data:,">
    <title>Open Netgallon</title>
    <style>
      :root { color-scheme: light dark; --page: #f9fafb; --card: #fff; --text: #111827; --muted: #4b5563; --border: #e5e7eb; --accent: #2563eb; }
      @media (prefers-color-scheme: dark) {
        :root { --page: #111827; --card: #1e293b; --text: #f9fafb; --muted: #b4bdcb; --border: #374151; --accent: #60a5fa; }
      }
      body { display: grid; place-items: center; min-height: 100vh; margin: 0; background: var(--page); color: var(--text); font: 16px/1.5 Inter, system-ui, sans-serif; }
      main { max-width: 340px; margin: 20px; padding: 32px 24px; border: 1px solid var(--border); border-radius: 24px; background: var(--card); text-align: center; }
      h1 { margin: 0; font-size: 28px; letter-spacing: -0.5px; }
      h1 span { color: var(--accent); }
      p { margin: 8px 0 24px; color: var(--muted); }
      a { display: block; padding: 16px; border-radius: 16px; background: var(--text); color: var(--page); font-weight: 600; text-decoration: none; }
    </style>
  </head>
  <body>
    <main>
      <h1>Net<span>gallon</span></h1>
      <p>Open this page on the phone that has the Netgallon app.</p>
      <a href="{{ app_url }}">Open the app</a>
    </main>
  </body>
</html>
