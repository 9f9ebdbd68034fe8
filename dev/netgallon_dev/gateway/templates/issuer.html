{% extends "layout.html" %}
{% block title %}Card orders{% endblock %}
