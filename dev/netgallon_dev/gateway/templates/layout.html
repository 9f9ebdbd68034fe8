<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{% block title %}{% endblock %} · Netgallon fake gateway</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="{{ url_for('static', filename='gateway.css') }}" />
  </head>
  <body>
    <header>
      <strong>Netgallon <span class="muted">fake gateway</span></strong>
      <nav>
        {% for title, blueprint in navigation.items() %}
        <a href="{{ url_for(blueprint.name ~ '.show_page') }}"
           {% if request.blueprint == blueprint.name %}aria-current="page"{% endif %}>{{ title }}</a>
        {% endfor %}
      </nav>
    </header>
    <main>
      <h1>{{ self.title() }}</h1>
      {% for message in get_flashed_messages() %}
      <p class="flash" role="status">{{ message }}</p>
      {% endfor %}
      {% block content %}{% endblock %}
    </main>
  </body>
</html>
