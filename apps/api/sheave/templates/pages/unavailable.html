{% extends "pages/notice.html" %}
{% set tone, icon = "warning", "alert" %}
{% block title %}This page is not available right now{% endblock %}
{% block message %}
The server is busy or unavailable. Reload the page in a moment.
{% endblock %}
