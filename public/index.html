<!doctype html>
<html lang="en-AU">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="theme-color" content="#1B4332" />
    <meta name="description" content="Prayer times, gatherings and your nearest mosque." />
    <title>Youth Companion</title>
    <link rel="icon" href="/favicon.png" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #1b4332;
      }
      #root {
        display: flex;
      }
      :focus-visible {
        outline: 2px solid #b08d1e;
        outline-offset: -2px;
      }
      .icon {
        display: block;
        flex: none;
        overflow: hidden;
        font: normal 1em/1 Ionicons;
      }
      .icon::before {
        content: attr(data-glyph);
      }
    </style>
  </head>
  <body>
    <noscript>Youth Companion needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
