<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Captured mail</title>
    <style>
      body { font-family: system-ui, sans-serif; max-width: 760px; margin: 32px auto; }
      details { border-top: 1px solid #ccc; padding: 12px 0; }
      iframe { width: 100%; height: 640px; border: 0; margin-top: 12px; }
      pre { white-space: pre-wrap; }
    </style>
  </head>
  <body>
    <h1>Captured mail</h1>
    {% for message in messages %}
    <details {{ "open" if loop.first }}>
      <summary><strong>{{ message.subject }}</strong> to {{ message.to }}</summary>
      <iframe
        title="HTML body"
        sandbox="allow-popups allow-popups-to-escape-sandbox"
        srcdoc="<base target=_blank>{{ message.html }}"
      ></iframe>
      <pre>{{ message.text }}</pre>
    </details>
    {% else %}
    <p>No mail has been sent since the server started.</p>
    {% endfor %}
  </body>
</html>
