{% extends "pages/notice.html" %}
{% set tone, icon = "success", "check" %}
{% block title %}Password changed{% endblock %}
{% block message %}
You have been signed out on every phone. Open the Sheave app and sign in with your new password. Unsent work is still on your phone.
{% endblock %}
