{% extends "mail/layout.html" %}
{% from "mail/link_button.html" import render_link_button %}
{% block content %}
{% import "sheet/parts.html" as parts with context %}
{% set content = sheet.content %}
<p class="label accent">Job sheet {{ content.job_number }} · Ready to sign</p>
{{ parts.render_title() }}
{{ parts.render_outcome() }}
<div class="card message">
  <p>Hello <bdi>{{ sign_request.recipient_name }}</bdi>,</p>
  <p><bdi>{{ content.technician_name }}</bdi> finished work on this lift on {{ content.submitted_at | format_date(content.time_zone) }}. Please read the job sheet, then sign or decline it. You do not need an account.</p>
  {{ render_link_button(signing_url, "Review and sign") }}
  <p class="caption">The link works until {{ sign_request.expires_at | format_date_time(content.time_zone) }}. Anyone who has it can sign, so forward it with care.</p>
</div>
{% endblock %}
