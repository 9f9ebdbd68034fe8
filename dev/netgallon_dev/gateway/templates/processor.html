{% extends "layout.html" %}
{% macro report_button(charge, status, label) %}
<form class="inline" method="post"
      action="{{ url_for('.report_charge_status', payment_id=charge.payment_id, status=status) }}">
  <button>{{ label }}</button>
</form>
{% endmacro %}
{% block title %}Payment processor{% endblock %}
{% block content %}
<p class="muted">
  A payment of ${{ declined_amount }} is declined. To add a bank account, use routing number
  123456780 and any account number; one that ends in {{ rejected_account_suffix }} is rejected.
</p>
<form class="stacked" method="post" action="{{ url_for('.set_next_behavior') }}">
  <label>
    The next payment will
    <select name="behavior">
      {% for behavior, label in behavior_labels.items() %}
      <option value="{{ behavior }}" {% if behavior == next_behavior %}selected{% endif %}>{{ label }}</option>
      {% endfor %}
    </select>
  </label>
  <button>Save</button>
</form>
<h2>Charges</h2>
{% if charges %}
<table>
  <tr><th>Time (UTC)</th><th>Reference</th><th>Amount</th><th>Status</th><th>Send a webhook</th></tr>
  {% for charge in charges %}
  <tr>
    <td>{{ charge.at.strftime("%H:%M:%S") }}</td>
    <td>{{ charge.reference }}</td>
    <td>${{ charge.amount }}</td>
    <td><span class="badge">{{ charge.status }}</span></td>
    <td>
      {% if charge.status == "pending" %}
      {{ report_button(charge, "settled", "Settle") }}
      {{ report_button(charge, "failed", "Decline") }}
      {% elif charge.status == "settled" %}
      {{ report_button(charge, "settled", "Confirm") }}
      {{ report_button(charge, "returned", "Return") }}
      {% endif %}
    </td>
  </tr>
  {% endfor %}
</table>
{% else %}
<p class="empty">No payments yet.</p>
{% endif %}
{% endblock %}
