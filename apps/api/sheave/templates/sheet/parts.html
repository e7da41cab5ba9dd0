{% macro render_title() %}
<h1><span><bdi>{{ sheet.content.lift_name }}</bdi>,</span> <span><bdi>{{ sheet.content.building_name }}</bdi></span></h1>
{% endmacro %}

{% macro render_photo(photo_id, description) %}
{% set image %}<img class="photo" src="{{ image_urls[photo_id] }}" alt="Photo: {{ description }}" height="96">{% endset %}
{% if is_interactive %}
<a href="{{ photo_urls[photo_id] }}" target="_blank" rel="noreferrer">{{ image }}</a>
{% else %}
{{ image }}
{% endif %}
{% endmacro %}

{% macro render_photos(photo_ids, description) %}
{% if photo_ids %}
{% set omitted_count = photo_ids | reject("in", image_urls) | list | length %}
<div class="photos">
  {% for photo_id in photo_ids if photo_id in image_urls %}
  {{ render_photo(photo_id, description) }}
  {% endfor %}
  {% if omitted_count %}
  <p class="caption">{{ omitted_count | format_count("photo") }} not shown, available on request.</p>
  {% endif %}
</div>
{% endif %}
{% endmacro %}

{% macro render_outcome() %}
<table class="outcome {{ sheet.outcome_tone }}" role="presentation">
  <tr>
    <td class="outcome-icon" aria-hidden="true"><div class="symbol">{{ "✓" if sheet.outcome_tone == "success" else "!" }}</div></td>
    <td class="outcome-text">
      <p class="row-title">{{ sheet.outcome_title }}</p>
      <p class="caption">{{ sheet.outcome_summary }}</p>
    </td>
  </tr>
</table>
{% endmacro %}

{% macro render_severity(severity) %}
<span class="grade severity-{{ severity }}">{{ sheet.get_severity_label(severity) }}</span>
{% endmacro %}

{# An item is worded as the condition that passes, so it never appears without "Failed". #}
{% macro render_failure(item_text, note) %}
{% if note | trim %}
<p class="row-title multiline" dir="auto">{{ note | trim }}</p>
{% endif %}
<p class="{{ 'caption' if note | trim else 'row-title' }}">Failed: {{ item_text }}</p>
{% endmacro %}

{% macro render_found_defects(has_photos=true) %}
{% if sheet.failed_items %}
<div class="card">
  <h2 class="label card-heading">Found on this visit</h2>
  {% for item in sheet.failed_items %}
  <div class="row defect">
    <div class="defect-description">
      {{ render_failure(item.text, item.note) }}
      {% if item.severity %}
      <p class="caption defect-status">{{ render_severity(item.severity) }}</p>
      {% endif %}
    </div>
    {% if has_photos %}
    {{ render_photos(item.photo_ids, item.text) }}
    {% endif %}
  </div>
  {% endfor %}
</div>
{% endif %}
{% endmacro %}

{% macro render_earlier_defects(title, defects, is_fixed=false) %}
{% if defects %}
<div class="card">
  <h2 class="label card-heading">{{ title }}</h2>
  {% for defect in defects %}
  <div class="row">
    {{ render_failure(defect.item_text, defect.note) }}
    <p class="caption defect-status">
      {% if is_fixed %}
      <span class="grade grade-pass">Fixed</span>
      {% else %}
      {{ render_severity(defect.severity) }}
      {% endif %}
      Found on {{ defect.first_found_at | format_date(sheet.content.time_zone) }}
    </p>
  </div>
  {% endfor %}
</div>
{% endif %}
{% endmacro %}

{% macro render_checks() %}
{% set grade_labels = {"pass": ("✓", "Pass"), "fail": ("✕", "Fail"), "na": ("–", "N/A")} %}
{% for section, items in sheet.items_by_section.items() %}
<table class="checks">
  <thead>
    <tr><th class="label" colspan="2" scope="colgroup">{{ section }}</th></tr>
  </thead>
  <tbody>
    {% for item in items %}
    {% set symbol, label = grade_labels[item.grade] %}
    <tr>
      <td>
        <p>{{ item.text }}</p>
        {# The note and photos of a failed item are shown with the defects. #}
        {% if item.grade != "fail" %}
        {% if item.note | trim %}
        <p class="caption multiline" dir="auto">{{ item.note | trim }}</p>
        {% endif %}
        {{ render_photos(item.photo_ids, item.text) }}
        {% endif %}
      </td>
      <td class="grade-cell"><span class="grade grade-{{ item.grade }}"><span aria-hidden="true">{{ symbol }}</span> {{ label }}</span></td>
    </tr>
    {% endfor %}
  </tbody>
</table>
{% endfor %}
{% endmacro %}

{% macro render_visit_details() %}
{% set content = sheet.content %}
{% set details = [
  ("Address", content.address_text),
  ("Lift ID", content.lift_short_code | format_code),
  ("Lift type", [sheet.lift_type_label, content.manufacturer] | select | join(", ")),
  ("Checklist", content.template_name),
  ("Started", content.started_at | format_date_time(content.time_zone)),
  ("Finished", content.submitted_at | format_date_time(content.time_zone)),
  ("Registration no.", content.registration_number),
] %}
<table class="visit-details" role="presentation">
  {% for row in details | selectattr(1) | batch(2) %}
  <tr>
    {% for label, value in row %}
    <td><p class="label">{{ label }}</p><p><bdi>{{ value }}</bdi></p></td>
    {% endfor %}
  </tr>
  {% endfor %}
</table>
{% endmacro %}

{# Collapsed on the signing page. Mail clients and paper cannot expand anything. #}
{% macro render_section(title) %}
{% if is_interactive %}
<details class="card"><summary class="row-title">{{ title }}</summary>{{ caller() }}</details>
{% else %}
<h2>{{ title }}</h2>
<div class="card">{{ caller() }}</div>
{% endif %}
{% endmacro %}
