<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Wakemile</title>
    <link rel="icon" href="data:," />
    <style>
      @font-face {
        font-family: Rubik-Regular;
        src: url(fonts/Rubik-Regular.ttf);
      }
      @font-face {
        font-family: Rubik-Medium;
        src: url(fonts/Rubik-Medium.ttf);
      }
      @font-face {
        font-family: Rubik-SemiBold;
        src: url(fonts/Rubik-SemiBold.ttf);
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: none;
      }
      input:focus {
        outline: none;
      }
      /* react-native-web ignores thumbColor while a switch is on. */
      div:has(> input[role='switch']:checked) > div:nth-child(2) {
        background-color: #fff !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="/dev/index.bundle?platform=web&dev=true&lazy=false"></script>
  </body>
</html>
