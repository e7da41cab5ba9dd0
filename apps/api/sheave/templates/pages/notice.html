{# A page with one message. The extending template sets `tone` and `icon`. #}
{% extends "pages/layout.html" %}
{% block content %}
{% set icon_paths = {
  "check": "M8 12.5l2.8 2.8L16 9.2",
  "clock": "M12 7v5l3.2 2",
  "cross": "M9 9l6 6M15 9l-6 6",
  "alert": "M12 7.5v5.2M12 16.3v.1",
} %}
<div class="notice">
  <svg class="notice-icon {{ tone }}" viewBox="0 0 24 24" aria-hidden="true">
    <circle cx="12" cy="12" r="9.5"/>
    <path d="{{ icon_paths[icon] }}"/>
  </svg>
  <h1>{{ self.title() }}</h1>
  <p class="secondary">{% block message %}{% endblock %}</p>
  {% block details %}{% endblock %}
  {% if firm is defined and firm and firm.phone and tone != "success" %}
  <a class="button" href="{{ firm.phone | format_phone_url }}">Call {{ firm.phone }}</a>
  {% endif %}
</div>
{% endblock %}
