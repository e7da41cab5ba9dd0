{% macro render_letterhead(name, phone="") %}
<table class="letterhead" role="presentation">
  <tr>
    <td class="letterhead-name"><bdi>{{ name }}</bdi></td>
    {% if phone %}
    <td class="letterhead-phone"><a href="{{ phone | format_phone_url }}">{{ phone }}</a></td>
    {% endif %}
  </tr>
</table>
{% endmacro %}
