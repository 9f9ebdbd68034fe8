{% extends "console/layout.html" %}
{% block title %}That didn't work{% endblock %}
{% block body %}
<main class="centered">
  <div class="card dialog">
    <div>
      <h1>That didn't work</h1>
      <p class="muted" role="alert">{{ reason }}</p>
    </div>
    <a class="button" href="{{ url_for('console.chats.show_queue') }}">Back to the console</a>
  </div>
</main>
{% endblock %}
