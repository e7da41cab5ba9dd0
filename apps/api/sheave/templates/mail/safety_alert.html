{% extends "mail/layout.html" %}
{% block content %}
{% import "sheet/parts.html" as parts with context %}
{% set content = sheet.content %}
<p class="label accent">{{ reason }} · Job {{ content.job_number }}</p>
<h1>{{ sheet.title }}</h1>
<p class="secondary">{{ content.address_text }}</p>
{{ parts.render_outcome() }}
{% if sheet.failed_items %}
<div class="card">
  {% for item in sheet.failed_items %}
  <div class="row">{{ parts.render_failure(item) }}</div>
  {% endfor %}
</div>
{% endif %}
{{ parts.render_earlier_defects("Still open", content.open_defects) }}
<div class="card message">
  <p>Reported by <bdi>{{ content.technician_name }}</bdi> on {{ content.submitted_at | format_date_time(content.time_zone) }}.</p>
  {% if content.technician_notes | trim %}
  <p class="multiline" dir="auto">{{ content.technician_notes | trim }}</p>
  {% endif %}
  <p>Open Sheave to see the lift’s current state and any photos, and to arrange a repair.</p>
</div>
{% endblock %}
