<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Baseline</title>
  <link rel="icon" href="data:," />
  <link rel="preload" href="/baseline.json" as="fetch" crossorigin />
  <link rel="stylesheet" href="../preview.css" />
  <main id="app"></main>
  <script type="module" src="./main.jsx"></script>
</html>
