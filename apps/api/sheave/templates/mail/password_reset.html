{% extends "mail/layout.html" %}
{% from "mail/link_button.html" import render_link_button %}
{% block content %}
<p class="label accent">Your account</p>
<h1>Reset your password</h1>
<div class="card message">
  <p>Hello <bdi>{{ display_name }}</bdi>,</p>
  <p>This link works once, for one hour. If you did not ask for it, ignore this message and your password stays the same.</p>
  {{ render_link_button(reset_url, "Choose a new password") }}
</div>
{% endblock %}
