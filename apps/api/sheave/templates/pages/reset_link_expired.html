{% extends "pages/notice.html" %}
{% set tone, icon = "warning", "clock" %}
{% block title %}This link has expired{% endblock %}
{% block message %}
A reset link works once, for one hour. To get a new one, open the Sheave app and tap “Forgot password?”.
{% endblock %}
