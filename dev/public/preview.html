<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Wakemile preview</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        display: flex;
        gap: 32px;
        justify-content: center;
        align-items: center;
        min-height: 100vh;
        margin: 0;
        background: #dfe5e9;
        color: #14181f;
        font:
          14px system-ui,
          sans-serif;
      }
      iframe {
        width: 390px;
        height: min(844px, 100vh - 40px);
        border: 10px solid #14181f;
        border-radius: 44px;
        background: #ecf1f3;
      }
      #panel {
        width: 280px;
      }
      #panel fieldset {
        display: grid;
        gap: 8px;
        margin: 0 0 12px;
        padding: 12px;
        border: 0;
        border-radius: 14px;
        background: #fff;
      }
      #panel legend {
        float: left;
        font-weight: 600;
      }
      #panel label {
        display: flex;
        gap: 8px;
        justify-content: space-between;
        align-items: center;
      }
      #panel input,
      #panel select {
        max-width: 170px;
      }
    </style>
  </head>
  <body>
    <iframe title="Wakemile"></iframe>
    <div id="panel">Building the app…</div>
    <script>
      document.querySelector('iframe').src = `app.html${location.search}`;
    </script>
  </body>
</html>
