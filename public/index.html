<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <!-- The page shrinks when a phone's keyboard opens, so that Pay and Confirm stay above it. -->
    <meta name="viewport" content="width=device-width, initial-scale=1, interactive-widget=resizes-content" />
    <meta name="theme-color" content="#FFFFFF" />
    <meta name="color-scheme" content="only light" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="icon" href="/icons/64.png" />
    <link rel="apple-touch-icon" href="/icons/maskable.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        /* Pulling a list down must not reload the app in the middle of a bill. */
        overscroll-behavior: none;
      }
      #root {
        display: flex;
      }
      :focus-visible:not(input, textarea) {
        outline: 2px solid #2563eb;
        outline-offset: -2px;
        box-shadow: inset 0 0 0 4px #fff;
      }
      [data-touchable]:active {
        opacity: 0.6;
      }
      #root:empty {
        background: url('/icons/192.png') center / 96px no-repeat;
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript. <span lang="hi">इस ऐप के लिए JavaScript चालू करें।</span></noscript>
    <div id="root"></div>
  </body>
</html>
