{% extends "pages/notice.html" %}
{% set tone, icon = "warning", "clock" %}
{% block title %}This link has expired{% endblock %}
{% block message %}
A reset link works once, for one hour. Tap “Forgot password?” in the Sheave app to get a new one.
{% endblock %}
