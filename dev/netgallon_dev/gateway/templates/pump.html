{% extends "layout.html" %}
{% block title %}Pump{% endblock %}
