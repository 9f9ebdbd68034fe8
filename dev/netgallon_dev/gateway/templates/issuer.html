{% extends "layout.html" %}
{% block title %}Card orders{% endblock %}
{% block content %}
{% if rows %}
<table>
  <tr><th>Card</th><th>Ship to</th><th>Status</th><th>Next step</th></tr>
  {% for order, last4 in rows %}
  <tr>
    <td>•••• {{ last4 }}</td>
    <td>
      <strong>{{ order.ship_name }}</strong>
      {% for line in order.ship_address.splitlines() %}<br />{{ line }}{% endfor %}
    </td>
    <td><span class="badge">{{ order.status }}</span></td>
    <td>
      {% if order.status == "requested" %}
      <form class="inline" method="post" action="{{ url_for('.advance_order', order_id=order.id, status='shipped') }}">
        <button>Ship</button>
      </form>
      {% elif order.status == "shipped" %}
      <form class="inline" method="post" action="{{ url_for('.advance_order', order_id=order.id, status='delivered') }}">
        <button>Deliver</button>
      </form>
      {% endif %}
    </td>
  </tr>
  {% endfor %}
</table>
{% else %}
<p class="empty">No card orders yet. Order or replace a card in the app.</p>
{% endif %}
<p class="muted">An order whose address contains the word "undeliverable" is rejected.</p>
{% endblock %}
