<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <title>Berea</title>
    <link rel="icon" href="data:," />
    <link rel="preload" href="/lessons.json" as="fetch" crossorigin />
    <link rel="stylesheet" href="./preview.css" />
  </head>
  <body>
    <main id="app"></main>
    <script type="module" src="./main.jsx"></script>
  </body>
</html>
