{% extends "hold_page/base.html" %}
{% import "hold_page/macros.html" as ui with context %}

{% set order_rows = {
  "on_hold": ("success", "On hold."),
  "released": ("danger", "No longer on hold."),
  "closed": ("neutral", "Closed."),
} %}
{% set agent_rows = {
  "waiting": ("warning", "Has not acknowledged yet."),
  "acknowledged": ("success", "Has acknowledged the stop."),
  "unassigned": ("neutral", "Nobody was assigned to this order."),
  "not_working": ("neutral", "Was not working this order, so has nothing to acknowledge."),
} %}
{% set vehicle_rows = {
  "not_taken": ("neutral", "Nobody has reported taking it."),
  "on_hook": ("danger", "Reported on hook."),
  "recovered": ("danger", "Recovered."),
  "released": ("neutral", "Was on hook, and has been released."),
} %}

{# A row is green only under a green banner, so that it cannot soften a warning. #}
{% macro render_row(label, tone, text) %}
  {% set is_stopped = hold.state in ("acknowledged", "held") %}
  <li>
    {{ ui.render_icon("neutral" if tone == "success" and not is_stopped else tone) }}
    <p><span class="label">{{ label }}</span> {{ text }}</p>
  </li>
{% endmacro %}

{% block title %}Your hold{% endblock %}

{% block head %}
  <script type="module" src="{{ ui.get_asset_url('status.js') }}"></script>
  <noscript><meta http-equiv="refresh" content="5"></noscript>
{% endblock %}

{% block content %}
  <p id="refresh-error" class="notice danger" role="alert" hidden>
    This status may be out of date, because the page can’t update. It keeps trying.
  </p>
  <div id="status" class="stack" aria-live="polite">
    {% if hold.state == "released" %}
      {% call ui.render_banner("danger", "The office has released this hold") %}
        If that is wrong, place the hold again and {{ ui.render_call_phrase() }}.
      {% endcall %}
    {% elif hold.state == "on_hook" %}
      {% call ui.render_banner("danger", "The vehicle is already on hook") %}
        To say what should happen to it, {{ ui.render_call_phrase() }} now.
      {% endcall %}
    {% elif hold.state == "recovered" %}
      {% call ui.render_banner("danger", "The vehicle is already recovered") %}
        To say what should happen to it, {{ ui.render_call_phrase() }}.
      {% endcall %}
    {% elif hold.state == "waiting_for_agent" %}
      {% call ui.render_banner("warning", "Stopped, waiting for the agent") %}
        The agent may not have seen the alert yet. If this doesn’t change in a few
        minutes, {{ ui.render_call_phrase() }}.
      {% endcall %}
    {% elif hold.state == "acknowledged" %}
      {% call ui.render_banner("success", "On hold and acknowledged") %}
        The agent has seen the alert not to take this vehicle.
      {% endcall %}
    {% elif hold.state == "held" %}
      {% call ui.render_banner("success", "The order is on hold") %}
        No agent needed an alert.
      {% endcall %}
    {% elif hold.state == "closed" %}
      {% call ui.render_banner("neutral", "The order is already closed") %}
        There is no open order to stop.
      {% endcall %}
    {% elif hold.state == "unmatched" %}
      {% call ui.render_banner("warning", "No order matches yet") %}
        Nothing has been stopped. If you have already sent this order, check the number
        below, try the VIN or account number instead, or {{ ui.render_call_phrase() }}.
      {% endcall %}
    {% else %}
      {% call ui.render_banner("danger", "This hold stops none of your orders") %}
        The office has dismissed it or removed its order. If you still need it, place it
        again and {{ ui.render_call_phrase() }}.
      {% endcall %}
    {% endif %}
    {% if hold.is_pending %}
      <ul class="card">
        {{ render_row("Your hold is kept", "neutral", "If you send an order with this number, it starts on hold.") }}
      </ul>
    {% endif %}
    {% for order in hold.orders %}
      <ul class="card">
        {% set label = "Order" if loop.length == 1 else "Order %d of %d" % (loop.index, loop.length) %}
        {{ render_row(label, *order_rows[order.status]) }}
        {% if order.status == "on_hold" or order.agent == "waiting" %}
          {{ render_row("Agent", *agent_rows[order.agent]) }}
        {% endif %}
        {{ render_row("Vehicle", *vehicle_rows[order.vehicle]) }}
      </ul>
    {% endfor %}
    <p class="caption">This page updates by itself.</p>
  </div>
  <dl class="card">
    <div>
      <dt class="label">Account number or VIN</dt>
      <dd class="identifier" dir="auto">{{ hold.account_or_vin }}</dd>
    </div>
    <div>
      <dt class="label">Reason</dt>
      <dd dir="auto">{{ hold.reason }}</dd>
    </div>
    <div>
      <dt class="label">Placed</dt>
      <dd>{{ format_time(hold.created_at, link.time_zone) }}, by <bdi>{{ hold.clerk_name }}</bdi></dd>
    </div>
  </dl>
  <a class="button" href="{{ url_for('.show_page', token=request.args.token, clerk_name=hold.clerk_name) }}">
    Place another hold
  </a>
{% endblock %}
