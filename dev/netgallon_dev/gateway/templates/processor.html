{% extends "layout.html" %}
{% block title %}Payments{% endblock %}
