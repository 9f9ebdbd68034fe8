{% extends "layout.html" %}
{% block title %}Push{% endblock %}
{% block content %}
{% if messages %}
<table>
  <tr><th>Time (UTC)</th><th>Message</th><th>Opens</th><th>Device</th></tr>
  {% for push in messages %}
  <tr>
    <td>{{ push.at.strftime("%H:%M:%S") }}</td>
    <td><strong>{{ push.title }}</strong><br />{{ push.body }}</td>
    <td>{{ push.data.path }}</td>
    <td class="muted">{{ push.to }}</td>
  </tr>
  {% endfor %}
</table>
{% else %}
<p class="empty">No push notifications yet.</p>
{% endif %}
{% endblock %}
