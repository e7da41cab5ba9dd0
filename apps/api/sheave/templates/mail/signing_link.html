{% extends "mail/layout.html" %}
{% from "mail/link_button.html" import render_link_button %}
{% block content %}
{% set content = sheet.content %}
<p class="label accent">Job sheet {{ content.job_number }} · Ready to sign</p>
<h1>{{ sheet.title }}</h1>
<div class="card message">
  <p>Hello <bdi>{{ sign_request.recipient_name }}</bdi>,</p>
  <p><bdi>{{ content.technician_name }}</bdi> finished work on this lift on {{ content.submitted_at | format_date(content.time_zone) }}. Please read the job sheet, then sign or decline it. You do not need an account.</p>
  <p><strong>{{ sheet.outcome_title }}.</strong> {{ sheet.outcome_summary }}</p>
  {{ render_link_button(signing_url, "Review and sign") }}
  <p class="caption">The link works until {{ sign_request.expires_at | format_date_time(content.time_zone) }}. Anyone who has it can sign, so forward it with care.</p>
</div>
{% endblock %}
