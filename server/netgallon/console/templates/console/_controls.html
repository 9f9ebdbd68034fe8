{% set join_url = url_for("console.chats.join_thread", thread_id=thread.id) %}
{% if is_assigned %}
<span class="badge success">You're in this chat</span>
<button class="secondary" data-action="close" data-url="{{ url_for('console.chats.close_thread', thread_id=thread.id) }}">Close chat</button>
{% elif thread.agent %}
<span class="badge accent">With {{ thread.agent.name }}</span>
<button class="secondary" data-action="takeOver" data-url="{{ join_url }}">Take over</button>
{% elif thread.status == "waiting" %}
<span class="badge warning">Waiting {{ thread.waiting_since | format_elapsed_time }}</span>
<button data-action="join" data-url="{{ join_url }}">Join chat</button>
{% else %}
<span class="badge">Closed</span>
<button class="secondary" data-action="join" data-url="{{ join_url }}">Reopen</button>
{% endif %}
