{% extends "pages/notice.html" %}
{% set tone, icon = "warning", "clock" %}
{% block title %}This link has expired{% endblock %}
{% block message %}
<bdi>{{ firm.name }}</bdi> has replaced or withdrawn it. Look for a newer e-mail, or ask them for a new link.
{% endblock %}
