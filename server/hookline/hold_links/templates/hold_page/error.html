{% extends "hold_page/base.html" %}
{% import "hold_page/macros.html" as ui with context %}

{% set heading, explanation = {
  404: ("This link doesn’t work", "Check that you have the whole address."),
  410: ("This link has been revoked", "Holds that it placed earlier are not affected."),
  413: ("That is too much text", "Go back and shorten it."),
  429: ("Too many requests", "Reload this page later to try again."),
}.get(status_code, ("Something went wrong", "Reload this page to try again.")) %}

{% block title %}{{ heading }}{% endblock %}

{% block head %}
  {% if request.method == "GET" and status_code >= 429 %}
    <meta http-equiv="refresh" content="15">
  {% endif %}
{% endblock %}

{% block content %}
  {% call ui.render_banner("danger", heading) %}
    {% if request.method == "POST" %}
      <strong>Your hold {{ "was not placed" if status_code < 500 else "may not have been placed" }}.</strong>
    {% endif %}
    {{ explanation }} To stop an order now, {{ ui.render_call_phrase() }}.
  {% endcall %}
{% endblock %}

{% block footer %}{% endblock %}
