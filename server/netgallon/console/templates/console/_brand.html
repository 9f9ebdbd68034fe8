<span class="brand">
  <img src="{{ url_for('console.static', filename='icon.svg') }}" alt="" width="32" height="32">
  Netgallon <span class="badge accent">Support</span>
</span>
