{% extends "console/layout.html" %}
{% block title %}Chats{% endblock %}
{% block head %}
<link rel="stylesheet" href="{{ url_for('console.static', filename='chats.css') }}">
<script type="module" src="{{ url_for('console.static', filename='queue.js') }}"></script>
{% endblock %}
{% block body %}
<p id="connection-banner" class="banner warning" role="alert" hidden>Connection lost. Reconnecting…</p>
<main class="workspace">
  <nav id="queue" aria-label="Queue" data-url="{{ url_for('console.chats.get_queue_fragment', selected=request.view_args.get('thread_id')) }}">
    {% include "console/_queue.html" %}
  </nav>
  {% block thread %}
  <div class="empty-state no-thread">
    <img src="{{ url_for('console.static', filename='chat.svg') }}" alt="" width="72" height="72">
    <h1>Choose a chat</h1>
    <p class="muted">The fleet that has waited longest is at the top of the queue.</p>
  </div>
  {% endblock %}
</main>
{% endblock %}
