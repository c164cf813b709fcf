<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#FAF7F2" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#0E1715" media="(prefers-color-scheme: dark)" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icons/apple-touch.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: #faf7f2;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #0e1715;
        }
      }
      #root {
        display: flex;
      }
      #root:empty {
        background: url('/icons/192.png') center / 96px no-repeat;
      }
      noscript {
        font: 18px system-ui;
        text-align: center;
      }
    </style>
  </head>
  <body>
    <noscript>
      <p>Turn on JavaScript to use Island Ride.</p>
      <p lang="es">Activa JavaScript para usar Island Ride.</p>
    </noscript>
    <div id="root"></div>
  </body>
</html>
