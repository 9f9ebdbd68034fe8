{% extends "console/chats.html" %}
{% set fleet = thread.fleet %}
{% block title %}{{ fleet.name }}{% endblock %}
{% block head %}
{{ super() }}
<script type="module" src="{{ url_for('console.static', filename='thread.js') }}"></script>
{% endblock %}
{% block thread %}
<section id="thread" aria-label="Chat"
  data-messages-url="{{ url_for('console.chats.get_thread_fragments', thread_id=thread.id) }}"
  data-typing-url="{{ url_for('console.chats.publish_typing', thread_id=thread.id) }}">
  <header>
    <h1>{{ fleet.name }}</h1>
    <div id="controls"></div>
  </header>
  <div id="transcript" tabindex="0" role="log" aria-label="Messages">
    <div>
      <button id="load-earlier" class="secondary" hidden>Show earlier messages</button>
      <ol id="messages"></ol>
      <p id="typing" class="muted" hidden>{{ fleet.name }} is typing…</p>
    </div>
  </div>
  <p id="action-error" class="banner danger" role="alert" hidden></p>
  <form id="composer">
    <textarea name="body" aria-label="Reply" rows="2" maxlength="{{ max_body_length }}" required disabled></textarea>
    <button disabled>Send</button>
  </form>
</section>
<aside aria-label="Account summary">
  <div class="hero">
    <span>Balance</span>
    <strong>{{ fleet.balance | format_money }}</strong>
    <span>{{ fleet.available_credit | format_money }} available of {{ fleet.credit_limit | format_money }}</span>
  </div>
  {% if summary.is_credit_low %}<p class="banner warning">Available credit is low.</p>{% endif %}
  <section>
    <h2>Next invoice</h2>
    {% if summary.next_invoice %}
    {% set invoice = summary.next_invoice %}
    <dl>
      <dt>Number</dt><dd>{{ invoice.number }}</dd>
      <dt>Owed</dt><dd>{{ invoice.amount_owed | format_money }}</dd>
      <dt>Due</dt><dd>{{ invoice.due_date.strftime("%b") }} {{ invoice.due_date.day }}, {{ invoice.due_date.year }}</dd>
    </dl>
    {% else %}
    <p class="muted">No unpaid invoices.</p>
    {% endif %}
  </section>
  <section>
    <h2>Account</h2>
    <dl>
      <dt>Active cards</dt><dd>{{ summary.active_card_count }}</dd>
      <dt>Terms</dt><dd>Net {{ fleet.payment_terms_days }}</dd>
      <dt>Time zone</dt><dd>{{ fleet.time_zone }}</dd>
    </dl>
  </section>
  <section>
    <h2>Contacts</h2>
    {% for manager in summary.managers %}
    <p><strong>{{ manager.name }}</strong><br><span class="muted">{{ manager.email }}</span></p>
    {% endfor %}
    <p><strong>Billing</strong><br><span class="muted">{{ fleet.billing_email }}</span></p>
  </section>
  <section>
    <h2>Fleet id</h2>
    <code class="muted">{{ fleet.id }}</code>
  </section>
</aside>
{% endblock %}
