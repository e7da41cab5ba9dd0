{% extends "mail/layout.html" %}
{% block content %}
<p class="label accent">Invitation</p>
<h1>Join <bdi>{{ firm.name }}</bdi> on Sheave</h1>
<div class="card message">
  <p>You are invited as {{ "an administrator" if invitation.role == "admin" else "a technician" }}. Open the Sheave app, tap <strong>I have an invite code</strong> and enter:</p>
  <p class="code">{{ invitation.code | format_code }}</p>
  <p class="caption">The code works once, until {{ invitation.expires_at | format_date_time(firm.time_zone) }}. If you do not have the app yet, ask your company for it.</p>
</div>
{% endblock %}
