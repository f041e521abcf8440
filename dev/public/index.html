<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="dark" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: black;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: none;
      }
      input,
      textarea {
        outline: none;
      }
      textarea {
        field-sizing: content;
      }
    </style>
    <script src="/canvaskit.js"></script>
    <script>
      globalThis.canvasKitReady = CanvasKitInit().then((canvasKit) => {
        globalThis.CanvasKit = canvasKit;
      });
    </script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
