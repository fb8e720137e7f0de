<!doctype html>
<!-- `translate="no"`: page translation would send the open book to the browser's vendor. -->
<html lang="en" translate="no">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="google" content="notranslate" />
    <meta name="color-scheme" content="dark light" />
    <meta name="theme-color" content="#040A14" media="(prefers-color-scheme: dark)" />
    <meta name="theme-color" content="#F4F7FC" media="(prefers-color-scheme: light)" />
    <title>Latchbook</title>
    <link rel="manifest" href="/manifest.json" />
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
