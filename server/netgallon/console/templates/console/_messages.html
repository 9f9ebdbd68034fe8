{% for message in messages %}
{% set time %}<time datetime="{{ message.at.isoformat() }}">{{ message.at | format_local_time(fleet.time_zone) }}</time>{% endset %}
{% if message.kind == "message" %}
<li class="message from-{{ message.sender_role }}">
  <p class="bubble" dir="auto">{{ message.body }}</p>
  <small><bdi>{{ message.sender_name }}</bdi> · {{ time }}</small>
</li>
{% else %}
<li class="status-change"><small>{% include "console/_message_summary.html" %} · {{ time }}</small></li>
{% endif %}
{% endfor %}
