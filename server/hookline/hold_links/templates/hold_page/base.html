{% import "hold_page/macros.html" as ui with context -%}
<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <title>{% block title %}{% endblock %} · Hookline</title>
    <link rel="icon" href="{{ ui.get_asset_url('logo.svg') }}">
    <link rel="stylesheet" href="{{ ui.get_asset_url('page.css') }}">
    {% block head %}{% endblock %}
  </head>
  <body>
    <header>
      <img src="{{ ui.get_asset_url('logo.svg') }}" alt="" width="44" height="44">
      <div>
        <strong><bdi>{{ link.company_name if link else "Hookline" }}</bdi></strong>
        {% if link and not link.is_revoked %}
          <p class="caption">Hold link for <bdi>{{ link.client_name }}</bdi></p>
        {% endif %}
      </div>
    </header>
    <main>{% block content %}{% endblock %}</main>
    <footer class="caption">
      {% block footer %}
        <p>To release a hold, or for anything else, {{ ui.render_call_phrase() }}.</p>
      {% endblock %}
      <p>Hookline</p>
    </footer>
  </body>
</html>
