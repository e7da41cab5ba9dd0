{% extends "mail/layout.html" %}
{% block content %}
{% import "sheet/parts.html" as parts with context %}
{% set content = sheet.content %}
<p class="label">Safety alert · Job {{ content.job_number }}</p>
{{ parts.render_title() }}
<p class="secondary"><bdi>{{ content.address_text }}</bdi></p>
{{ parts.render_outcome() }}
{{ parts.render_found_defects(has_photos=false) }}
{{ parts.render_earlier_defects("Still open", content.open_defects) }}
<div class="card message">
  <p>Reported by <bdi>{{ content.technician_name }}</bdi> on {{ content.submitted_at | format_date_time(content.time_zone) }}.</p>
  {% if content.technician_notes | trim %}
  <p class="multiline" dir="auto">{{ content.technician_notes | trim }}</p>
  {% endif %}
  <p>Open Sheave to see the lift’s current state and any photos, and to arrange a repair.</p>
</div>
{% endblock %}
