{% extends "hold_page/base.html" %}

{% macro render_field(name, label, hint, autocomplete="off") %}
  <div class="field">
    <label for="{{ name }}">{{ label }}</label>
    <input
      id="{{ name }}"
      name="{{ name }}"
      value="{{ values.get(name, '') }}"
      dir="auto"
      autocomplete="{{ autocomplete }}"
      aria-describedby="{{ name }}-description"
      required
      {% if name == "account_or_vin" %}autocapitalize="characters" spellcheck="false"{% endif %}
      {% if name in errors %}aria-invalid="true" autofocus{% endif %}
    >
    <p id="{{ name }}-description" class="{{ 'error' if name in errors else 'caption' }}">
      {{ errors.get(name, hint) }}
    </p>
  </div>
{% endmacro %}

{% block title %}Place a hold{% endblock %}

{% block content %}
  <div>
    <h1>Stop a repossession</h1>
    <p class="introduction">
      Your order goes on hold at once, and the next page shows whether its agent has
      acknowledged.
    </p>
  </div>
  <form method="post" class="card">
    {% if errors %}
      <p class="notice danger" role="alert">The hold was not placed. Check the fields below.</p>
    {% endif %}
    {{ render_field(
      "account_or_vin",
      "Account number or VIN",
      "One at a time. For a VIN, enter all of it or the last 6 or 8 characters.",
    ) }}
    {{ render_field("reason", "Reason", "For example, paid or bankruptcy. The office and the agent read it.") }}
    {{ render_field("clerk_name", "Your name", "It goes in the order’s history.", "name") }}
    <button class="button primary">Place hold</button>
  </form>
{% endblock %}
