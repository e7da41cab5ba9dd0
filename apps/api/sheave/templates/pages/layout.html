{% from "letterhead.html" import render_letterhead %}
<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <title>{% block title %}{% endblock %}</title>
    <link rel="icon" href="../static/mark.svg">
    <link rel="stylesheet" href="../static/base.css">
    <link rel="stylesheet" href="../static/sheet.css">
    <link rel="stylesheet" href="../static/page.css">
    <link rel="stylesheet" href="../static/form.css">
    <link rel="stylesheet" href="../static/dark.css" media="screen and (prefers-color-scheme: dark)">
    {% block scripts %}{% endblock %}
  </head>
  <body>
    <div class="page {% block page_class %}{% endblock %}">
      <header>
        {% if firm is defined and firm %}
        {{ render_letterhead(firm.name, firm.phone) }}
        {% else %}
        {{ render_letterhead("Sheave") }}
        {% endif %}
      </header>
      <main>{% block content %}{% endblock %}</main>
      <footer class="caption"><img src="../static/mark.svg" alt="" width="20" height="20"> Sheave · Lift visits, checked and signed.</footer>
    </div>
  </body>
</html>
