<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Tramo preview</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        display: grid;
        place-items: center;
        min-height: 100vh;
        margin: 0;
        background: #2b3038;
      }
      iframe {
        width: 390px;
        height: min(844px, 100vh - 48px);
        border: 10px solid #0b0d10;
        border-radius: 52px;
      }
    </style>
  </head>
  <body>
    <iframe title="Tramo"></iframe>
    <script>
      document.querySelector('iframe').src = `./${location.search}`;
    </script>
  </body>
</html>
