<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>Card Companion</title>
    <meta name="description" content="Offline card search, collection, decks and table tools" />
    <meta name="theme-color" content="#FFFFFF" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#1E1E1E" media="(prefers-color-scheme: dark)" />
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="stylesheet" href="./page.css" />
  </head>
  <body>
    <noscript>Card Companion needs JavaScript.</noscript>
    <div id="root"></div>
    <script type="module" src="./main.ts"></script>
  </body>
</html>
