{% extends "console/layout.html" %}
{% block title %}Sign in{% endblock %}
{% block body %}
<main class="centered">
  <form class="card dialog" method="post" action="{{ url_for('console.auth.sign_in') }}">
    {% include "console/_brand.html" %}
    <div>
      <h1>Agent sign-in</h1>
      <p class="muted">Answer fleet managers and review flagged stations.</p>
    </div>
    {% if reason %}<p class="banner danger" role="alert">{{ reason }}</p>{% endif %}
    <input type="hidden" name="csrf_token" value="{{ generate_csrf() }}">
    <label>Email
      <input type="email" name="email" value="{{ request.form.email }}" autocomplete="username" required autofocus>
    </label>
    <label>Password
      <input type="password" name="password" autocomplete="current-password" required>
    </label>
    <button>Sign in</button>
  </form>
</main>
{% endblock %}
