<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
  </head>
  <body>
    <noscript>Home Camera needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
