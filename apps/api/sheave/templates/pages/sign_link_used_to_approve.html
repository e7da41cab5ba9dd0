{% extends "pages/notice.html" %}
{% set tone, icon = "success", "check" %}
{% block title %}This link has already been used{% endblock %}
{% block message %}
The job sheet was approved, and <bdi>{{ firm.name }}</bdi> has the signature. There is nothing more to do here.
{% endblock %}
