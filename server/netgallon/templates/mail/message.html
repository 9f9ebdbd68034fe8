<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{{ content.subject }}</title>
  </head>
  <body style="margin: 0; padding: 32px 16px; background: #f9fafb; color: #111827; font-family: Inter, -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif">
    <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width: 480px">
      <tr>
        <td style="padding: 0 4px 16px; font-size: 20px; font-weight: 700; letter-spacing: -0.4px">Net<span style="color: #2563eb">gallon</span></td>
      </tr>
      <tr>
        <td style="padding: 28px 24px; background: #ffffff; border: 1px solid #e5e7eb; border-radius: 16px">
          <h1 style="margin: 0 0 12px; font-size: 22px; line-height: 28px; letter-spacing: -0.3px">{{ content.subject }}</h1>
          <p style="margin: 0 0 24px; font-size: 16px; line-height: 24px; color: #4b5563">{{ content.body }}</p>
          <a href="{{ url }}" style="display: block; padding: 16px; border-radius: 14px; background: #111827; color: #ffffff; font-size: 16px; font-weight: 600; text-align: center; text-decoration: none">{{ content.action_label }}</a>
        </td>
      </tr>
      <tr>
        <td style="padding: 16px 4px 0; font-size: 13px; line-height: 20px; color: #6b7280">{{ content.footnote }}</td>
      </tr>
    </table>
  </body>
</html>
