{% extends "pages/notice.html" %}
{% set tone, icon = "success", "check" %}
{% block title %}This link has already been used{% endblock %}
{% block message %}
<bdi>{{ firm.name }}</bdi> has the answer that was given with it. There is nothing more to do here.
{% endblock %}
