{% extends "pages/notice.html" %}
{% set tone, icon = "warning", "clock" %}
{% block title %}This link has expired{% endblock %}
{% block message %}
A signing link works for 72 hours. Ask <bdi>{{ firm.name }}</bdi> to send you a new one.
{% endblock %}
