{% from "letterhead.html" import render_letterhead %}
<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Job sheet {{ sheet.content.job_number }}: {{ sheet.title }}</title>
    <style>
      {% for weight, url in font_urls.items() %}
      @font-face { font-family: Figtree; font-weight: {{ weight }}; src: url({{ url }}); }
      {% endfor %}
      {% include "base.css" %}
      {% include "sheet.css" %}
      {% include "print.css" %}
      @page { @bottom-left { content: 'Job sheet {{ sheet.content.job_number }}'; } }
    </style>
  </head>
  <body>
    {{ render_letterhead(sheet.content.firm_name, sheet.content.firm_phone) }}
    {% with is_interactive = false %}{% include "sheet/body.html" %}{% endwith %}
  </body>
</html>
