<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Handspan</title>
    <link rel="icon" href="data:," />
    <style>
      :root {
        /* NativeWind reads this before Metro injects global.css, and throws if it only appears later. */
        --css-interop-darkMode: media;
      }
      html,
      body,
      #root {
        height: 100%;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
