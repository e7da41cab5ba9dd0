{% extends "pages/notice.html" %}
{% set tone, icon = "warning", "cross" %}
{% block title %}Job sheet declined{% endblock %}
{% block message %}
<bdi>{{ firm.name }}</bdi> has your reason, and can correct job sheet {{ job.job_number }} and send you a new link.
{% endblock %}
{% block details %}
<div class="card">
  <div class="row">
    <p class="label">Your reason</p>
    <p class="multiline" dir="auto">{{ sign_request.decline_reason }}</p>
  </div>
</div>
{% endblock %}
