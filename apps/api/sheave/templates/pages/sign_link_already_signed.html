{% extends "pages/notice.html" %}
{% set tone, icon = "success", "check" %}
{% block title %}This job sheet is already signed{% endblock %}
{% block message %}
It was signed on site or through a newer link, so this link has expired. There is nothing more to do here.
{% endblock %}
