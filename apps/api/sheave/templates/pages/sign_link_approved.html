{% extends "pages/notice.html" %}
{% set tone, icon = "success", "check" %}
{% block title %}Job sheet signed{% endblock %}
{% block message %}
Thank you. You approved job sheet {{ job.job_number }} on {{ job.signed_at | format_date_time(firm.time_zone) }}.
A signed copy is on its way to <bdi>{{ sign_request.recipient_name }}</bdi> by e-mail. You can close this page.
{% endblock %}
