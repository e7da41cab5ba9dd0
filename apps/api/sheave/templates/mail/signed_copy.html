{% extends "mail/layout.html" %}
{% block content %}
{% with is_interactive = false %}{% include "sheet/body.html" %}{% endwith %}
{% endblock %}
