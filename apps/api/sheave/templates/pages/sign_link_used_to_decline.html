{% extends "pages/notice.html" %}
{% set tone, icon = "warning", "cross" %}
{% block title %}This link has already been used{% endblock %}
{% block message %}
The job sheet was declined, and <bdi>{{ firm.name }}</bdi> has the reason. To sign after all, ask them for a new link.
{% endblock %}
