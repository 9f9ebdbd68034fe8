{% extends "layout.html" %}
{% block title %}Pump{% endblock %}

{% macro action_button(purchase, action, label) %}
<form class="inline" method="post" action="{{ url_for('.apply_action', purchase_id=purchase.id, action=action) }}">
  <button>{{ label }}</button>
</form>
{% endmacro %}

{% block content %}
{% if purchases %}
<table>
  <tr><th>Latest purchases</th><th></th></tr>
  {% for purchase in purchases[:5] %}
  <tr>
    <td>
      <strong>{{ purchase.station.name or purchase.station.id }}</strong>
      <span class="badge">{{ purchase.state }}</span><br />
      {% if purchase.state == "declined" %}{{ purchase.decision.reason }}
      {% elif purchase.state == "held" %}Approved up to ${{ purchase.decision.approvedAmount }}
      {% elif purchase.state == "reversed" %}No fuel dispensed
      {% else %}{{ "%.3f" | format(purchase.gallons) }} gal at ${{ purchase.ppg }} = ${{ purchase.amount }}
      {% if purchase.gallons < purchase.order.gallons %}<span class="muted">(stopped at the approved amount)</span>{% endif %}
      {% endif %}
    </td>
    <td>
      {% if purchase.state == "held" %}
      {{ action_button(purchase, "capture", "Dispense") }} {{ action_button(purchase, "reverse", "Cancel") }}
      {% elif purchase.state == "captured" %}{{ action_button(purchase, "refund", "Refund") }}{% endif %}
    </td>
  </tr>
  {% endfor %}
</table>
{% endif %}

<form class="stacked" method="post">
  <label>Card
    <select name="cardToken" required>
      {% for fleet_name, fleet_cards in cards | groupby("fleetName") %}
      <optgroup label="{{ fleet_name }}">
        {% for card in fleet_cards | sort(attribute="status") %}
        <option value="{{ card.token }}" {% if card.token == last_order.card_token %}selected{% endif %}>{{ card.driverName }} · {{ card.last4 }} ({{ card.status }})</option>
        {% endfor %}
      </optgroup>
      {% endfor %}
    </select>
  </label>
  <label>Station
    <select name="stationId">
      {% for station in stations %}
      <option value="{{ station.id }}" {% if station.id == last_order.station_id %}selected{% endif %}>{{ station.name }}{% if station.address %}, {{ station.address }}{% endif %}</option>
      {% endfor %}
    </select>
  </label>
  <label>Fuel
    <select name="fuel">
      {% for fuel in fuels %}
      <option value="{{ fuel }}" {% if fuel == (last_order.fuel or "diesel") %}selected{% endif %}>{{ fuel | capitalize }}</option>
      {% endfor %}
    </select>
  </label>
  <label>Gallons <input name="gallons" type="number" min="0.001" max="1000" step="0.001" value="15" required /></label>
  <label>Price per gallon <input name="ppg" type="number" min="0.001" max="100" step="0.001" placeholder="The station's listed price" /></label>
  <label>Odometer <input name="odometer" type="number" min="0" max="9999999" placeholder="Optional" /></label>
  <button>Buy fuel</button>
  <button name="isHoldOnly" value="true">Authorize only</button>
  <button name="skipsAuthorization" value="true">Charge without authorization</button>
</form>
{% endblock %}
