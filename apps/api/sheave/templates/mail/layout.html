{% from "letterhead.html" import render_letterhead %}
<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light only">
    <title>{{ subject }}</title>
    <style>
      {% include "base.css" %}
      {% include "sheet.css" %}
      {% include "mail.css" %}
    </style>
  </head>
  <body>
    <div class="mail">
      {% if sheet is defined %}
      {{ render_letterhead(sheet.content.firm_name, sheet.content.firm_phone) }}
      {% else %}
      {{ render_letterhead("Sheave") }}
      {% endif %}
      {% block content %}{% endblock %}
      <p class="caption footnote">Sent with Sheave. Lift visits, checked and signed.</p>
    </div>
  </body>
</html>
