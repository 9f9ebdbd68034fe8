{% set selected_id = request.view_args.get("thread_id", request.args.selected) | string %}
{% for heading, entries, empty_text in [
  ("Waiting", queue.waiting, "Nobody is waiting."),
  ("Your chats", queue.own, "Chats that you join appear here."),
  ("With other agents", queue.others, none),
] if entries or empty_text %}
<section aria-label="{{ heading }}">
  <h2>{{ heading }} <span class="badge">{{ entries | length }}</span></h2>
  {% for thread, message in entries %}
  <a class="queue-entry" href="{{ url_for('console.chats.show_thread', thread_id=thread.id) }}" {% if thread.id | string == selected_id %}aria-current="page"{% endif %}>
    <strong>{{ thread.fleet.name }}</strong>
    {% if thread.waiting_since %}<span class="badge warning">{{ thread.waiting_since | format_elapsed_time }}</span>{% endif %}
    <span class="muted preview">{% include "console/_message_summary.html" %}</span>
  </a>
  {% else %}
  <p class="muted">{{ empty_text }}</p>
  {% endfor %}
</section>
{% endfor %}
