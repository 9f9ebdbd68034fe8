<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <meta name="csrf-token" content="{{ generate_csrf() }}">
    <title>{% block title %}{% endblock %} · Netgallon Support</title>
    <link rel="icon" href="{{ url_for('console.static', filename='icon.svg') }}">
    <link rel="stylesheet" href="{{ url_for('console.static', filename='base.css') }}">
    {% block head %}{% endblock %}
  </head>
  <body>
    {% if g.agent %}
    <header class="top-bar">
      {% include "console/_brand.html" %}
      <nav aria-label="Console">
        {% for endpoint, label in [("console.chats.show_queue", "Chats"), ("console.stations.list_stations", "Flagged stations")] %}
        <a href="{{ url_for(endpoint) }}" {% if endpoint.startswith(request.blueprint) %}aria-current="page"{% endif %}>{{ label }}</a>
        {% endfor %}
      </nav>
      <form method="post" action="{{ url_for('console.auth.sign_out') }}">
        <input type="hidden" name="csrf_token" value="{{ generate_csrf() }}">
        <span class="muted agent-name">{{ g.agent.name }}</span>
        <button class="secondary">Sign out</button>
      </form>
    </header>
    {% endif %}
    {% block body %}{% endblock %}
  </body>
</html>
