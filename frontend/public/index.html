<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, shrink-to-fit=no"
    />
    <!-- The app puts the chain's name here once it knows it. -->
    <title>…</title>
    <link rel="manifest" href="/app/manifest.webmanifest" />
    <link rel="icon" href="/logo" />
    <link rel="apple-touch-icon" href="/logo" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
        flex: 1;
      }
    </style>
  </head>
  <body>
    <noscript>
      This app needs JavaScript. このアプリにはJavaScriptが必要です。
    </noscript>
    <div id="root"></div>
  </body>
</html>
