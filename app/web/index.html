<!doctype html>
<html lang="ja">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>きっぷ Rail Ticket</title>
    <link rel="icon" href="../assets/icon.svg" />
    <link rel="stylesheet" href="./page.css" />
    <script type="module" src="./main.ts"></script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
