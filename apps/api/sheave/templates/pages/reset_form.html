{% extends "pages/layout.html" %}
{% macro render_password_field(name, label) %}
<div class="field">
  <label class="field-label" for="{{ name }}">{{ label }}</label>
  <input id="{{ name }}" name="{{ name }}" type="password" autocomplete="new-password" required minlength="{{ min_password_length }}"
    aria-describedby="{{ name }}-error" aria-invalid="{{ 'true' if name in errors else 'false' }}">
  <p id="{{ name }}-error" class="error" role="alert">{{ errors.get(name, "") }}</p>
</div>
{% endmacro %}
{% block title %}Choose a new password{% endblock %}
{% block content %}
<p class="label accent">Your account</p>
<h1>{{ self.title() }}</h1>
<p class="secondary">Use {{ min_password_length }} characters or more. Saving it signs you out on every phone.</p>
<form method="post">
  <div class="field">
    <label class="field-label" for="email">E-mail</label>
    <input id="email" type="email" autocomplete="username" value="{{ email }}" readonly>
  </div>
  {{ render_password_field("password", "New password") }}
  {{ render_password_field("confirmation", "Repeat the password") }}
  <div class="actions"><button class="button primary">Save password</button></div>
</form>
{% endblock %}
