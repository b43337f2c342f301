<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#070B11" />
    <meta
      name="description"
      content="Holdline enforces your risk limits on MetaTrader 5 while you are away."
    />
    <title>Holdline</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icons/apple-touch.png" />
    <style>
      html {
        background-color: #070b11;
        color: #f8fafc;
        color-scheme: dark;
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* What takes the focus scrolls clear of the floating tab bar. */
      [tabindex] {
        scroll-margin-bottom: 88px;
      }
    </style>
    <script src="/register-worker.js" defer></script>
  </head>
  <body>
    <noscript>Holdline needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
