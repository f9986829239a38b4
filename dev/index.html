<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Tacholine preview</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        margin: 0;
        height: 100vh;
        display: grid;
        place-items: center;
        background: #dce1ea;
      }
      iframe {
        width: min(390px, 100vw);
        height: min(844px, 100vh);
        border: 0;
        border-radius: 24px;
        box-shadow: 0 16px 48px #0f172a40;
      }
    </style>
  </head>
  <body>
    <iframe title="Tacholine"></iframe>
    <script>
      document.querySelector('iframe').src = `app.html${location.search}`;
    </script>
  </body>
</html>
