{% macro render_link_button(url, label) %}
<p><a class="button primary" href="{{ url }}">{{ label }}</a></p>
<p class="caption">If the button does not work, copy this address into your browser:<br><span class="url">{{ url }}</span></p>
{% endmacro %}
