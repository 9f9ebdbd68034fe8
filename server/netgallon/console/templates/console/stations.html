{% extends "console/layout.html" %}
{% block title %}Flagged stations{% endblock %}
{% block head %}
<link rel="stylesheet" href="{{ url_for('console.static', filename='stations.css') }}">
<script type="module" src="{{ url_for('console.static', filename='stations.js') }}"></script>
{% endblock %}
{% block body %}
<main class="stations">
  <div>
    <h1>Flagged stations</h1>
    <p class="muted">Three or more people reported each of these in the wrong place. The oldest is first.</p>
  </div>
  {% for notice in get_flashed_messages() %}<p class="banner success" role="status">{{ notice }}</p>{% endfor %}
  {% for flagged in flagged_stations %}
  {% set station = flagged.station %}
  {% set is_invalid = station.id == invalid_station_id %}
  <article class="card" aria-label="{{ station.name }}">
    <header>
      <div>
        <h2>{{ station.name }}</h2>
        <p class="muted">{{ station.address }} · now at {{ "%.6f, %.6f" | format(station.lat, station.lng) }}</p>
      </div>
      <span class="badge warning">Flagged {{ station.flagged_at | format_elapsed_time }} ago</span>
    </header>
    <ul>
      {% for report, reporter in flagged.reports %}
      <li>
        <div>
          <p dir="auto" {% if not report.note %}class="muted"{% endif %}>{{ report.note or "No note" }}</p>
          <small><bdi>{{ reporter.name }}</bdi> · {{ report.at | format_local_time(station.time_zone) }} ·
            {% if report.lat is none %}no position{% else %}sent {{ station | format_distance_to(report.lat, report.lng) }} from the pin{% endif %}</small>
        </div>
        {% if report.lat is not none %}
        <button class="secondary" data-lat="{{ report.lat | round(6) }}" data-lng="{{ report.lng | round(6) }}">Use this position</button>
        {% endif %}
      </li>
      {% endfor %}
    </ul>
    <form method="post" action="{{ url_for('console.stations.correct_location', station_id=station.id) }}">
      <input type="hidden" name="csrf_token" value="{{ generate_csrf() }}">
      {% for name, label in [("lat", "Latitude"), ("lng", "Longitude")] %}
      <label>{{ label }}
        <input name="{{ name }}" value="{{ request.form.get(name, '') if is_invalid else station[name] | round(6) }}" autocomplete="off" required
          {% if is_invalid and name in errors %}aria-invalid="true" aria-describedby="{{ name }}-error" autofocus{% endif %}>
      </label>
      {% endfor %}
      <button>Save location</button>
      <button class="secondary" formaction="{{ url_for('console.stations.dismiss_reports', station_id=station.id) }}" formnovalidate>Dismiss reports</button>
      {% if is_invalid %}
      {% for name, reason in errors.items() %}<p id="{{ name }}-error" class="banner danger" role="alert">{{ reason }}</p>{% endfor %}
      {% endif %}
    </form>
  </article>
  {% else %}
  <div class="card empty-state">
    <img src="{{ url_for('console.static', filename='pin.svg') }}" alt="" width="72" height="72">
    <h2>No flagged stations</h2>
    <p class="muted">A station appears here after three people report its location.</p>
  </div>
  {% endfor %}
</main>
{% endblock %}
