{% macro get_asset_url(name) -%}
  {{ url_for("hold_page_assets.get_asset", name=name) }}
{%- endmacro %}

{% macro render_call_phrase() -%}
  {% if not link -%}
    call the recovery agency
  {%- elif link.office_phone -%}
    call the office at <a href="tel:{{ link.office_phone }}">{{ format_phone(link.office_phone) }}</a>
  {%- else -%}
    call <bdi>{{ link.company_name }}</bdi>
  {%- endif %}
{%- endmacro %}

{% macro render_icon(tone) -%}
  {% set paths_by_tone = {
    "success": "m7.5 12.5 3 3 6-6.5",
    "warning": "M12 7v5.5l3.5 2",
    "danger": "M12 7v6m0 4v.01",
    "neutral": "M8 12h8",
  } -%}
  <svg class="icon {{ tone }}" viewBox="0 0 24 24" width="24" height="24" aria-hidden="true">
    <circle cx="12" cy="12" r="11"/>
    <path d="{{ paths_by_tone[tone] }}"/>
  </svg>
{%- endmacro %}

{% macro render_banner(tone, title) -%}
  <section class="banner {{ tone }}">
    {{ render_icon(tone) }}
    <h1>{{ title }}</h1>
    <p>{{ caller() }}</p>
  </section>
{%- endmacro %}
