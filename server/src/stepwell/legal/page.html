<!doctype html>
<html lang="{{ locale }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ document.title }} · Stepwell</title>
    <style>
      body {
        max-width: 42rem;
        margin: 0 auto;
        padding: 1.5rem 1.25rem 3rem;
        background: #f9fafb;
        color: #111827;
        font:
          1rem/1.6 system-ui,
          sans-serif;
      }
      h2 {
        margin: 2rem 0 0;
        color: #047857;
        font-size: 1.15rem;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #0b1220;
          color: #f9fafb;
        }
        h2 {
          color: #34d399;
        }
      }
      a {
        color: inherit;
      }
    </style>
  </head>
  <body>
    <h1>{{ document.title }}</h1>
    {% for heading, paragraphs in document.sections.items() %}
    <h2>{{ heading }}</h2>
    {% for paragraph in paragraphs %}
    <p>{{ paragraph }}</p>
    {% endfor %} {% endfor %}
    <h2>{{ contact_heading }}</h2>
    <p><a href="mailto:{{ contact_email }}">{{ contact_email }}</a></p>
  </body>
</html>
