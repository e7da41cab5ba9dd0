{% extends "pages/notice.html" %}
{% set tone, icon = "warning", "alert" %}
{% block title %}This link is not recognised{% endblock %}
{% block message %}
Check that you copied the whole address from the e-mail, or ask your lift company for a new link.
{% endblock %}
