{#
  The job sheet on the signing page, in the mailed copy and in the PDF. It is laid
  out with tables because mail clients support little else.

  sheet: a SheetView
  image_urls: the source of each thumbnail and of the signature, by record id
  is_interactive: true on the signing page, which also passes full-size photo_urls
#}
{% import "sheet/parts.html" as parts with context %}
{% set content = sheet.content %}
<p class="label accent">Job sheet {{ content.job_number }} · {{ content.submitted_at | format_date(content.time_zone) }}</p>
{{ parts.render_title() }}
<p class="secondary">{{ sheet.job_type_label }} by <bdi>{{ content.technician_name }}</bdi> · <span class="nowrap">{{ content.labour_minutes | format_duration }}</span></p>

{{ parts.render_outcome() }}

{% if not is_interactive %}
<div class="card">{{ parts.render_visit_details() }}</div>
{% endif %}

{{ parts.render_found_defects() }}
{{ parts.render_earlier_defects("Fixed on this visit", content.fixed_defects, is_fixed=true) }}
{{ parts.render_earlier_defects("Still open", content.open_defects) }}

{% if content.technician_notes | trim or content.general_photo_ids %}
<div class="card">
  <h2 class="label card-heading">Technician’s notes</h2>
  <div class="row">
    <p class="multiline" dir="auto">{{ content.technician_notes | trim }}</p>
    {{ parts.render_photos(content.general_photo_ids, "the visit") }}
  </div>
</div>
{% endif %}

{# Before the checks, so that the signature is never alone on the last page. #}
{% if not is_interactive %}
<div class="card sign-off">
  <h2 class="label card-heading">Sign-off</h2>
  <div class="row">
    {% if sheet.signature %}
    <img class="signature" src="{{ image_urls[sheet.signature.id] }}" alt="Signature of {{ sheet.signature.signer_name }}" height="110">
    <p class="row-title"><bdi>{{ sheet.signature.signer_name }}</bdi></p>
    <p class="secondary">{{ sheet.sign_off_label }}, {{ sheet.signature.signed_at | format_date_time(content.time_zone) }}</p>
    <p class="caption">The signature confirms the visit. It does not approve any cost.</p>
    {% else %}
    <p class="row-title">{{ sheet.sign_off_label }}</p>
    <p class="caption">Nobody has signed this job sheet yet.</p>
    {% endif %}
  </div>
</div>
{% endif %}

{% set item_count = content.items | length %}
{% call parts.render_section("All %d checks" % item_count if item_count > 1 else "Checklist") %}
{{ parts.render_checks() }}
{% endcall %}

{% if is_interactive %}
{% call parts.render_section("Visit details") %}{{ parts.render_visit_details() }}{% endcall %}
{% else %}
<p class="caption footnote">Times are in the {{ content.time_zone | replace("_", " ") }} time zone.</p>
{% endif %}
