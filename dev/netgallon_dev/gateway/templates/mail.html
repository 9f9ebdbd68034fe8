{% extends "layout.html" %}
{% block title %}Mail{% endblock %}
{% block content %}
{% for mail in messages %}
<details {% if loop.first %}open{% endif %}>
  <summary>
    <strong>{{ mail.subject }}</strong>
    <span class="muted">to {{ mail.recipients | join(", ") }} · {{ mail.at.strftime("%H:%M:%S UTC") }}</span>
  </summary>
  <pre>{{ mail.text }}</pre>
  {% for link in mail.links %}
  <p><a href="{{ link }}">{{ link }}</a></p>
  {% endfor %}
</details>
{% else %}
<p class="empty">No mail yet. Sign-in links, invites and notifications arrive here.</p>
{% endfor %}
{% endblock %}
