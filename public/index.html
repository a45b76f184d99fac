<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <!-- The page shrinks when a phone's keyboard opens, so that Pay and Confirm stay above it. -->
    <meta name="viewport" content="width=device-width, initial-scale=1, interactive-widget=resizes-content" />
    <meta name="theme-color" content="#161E2E" media="(prefers-color-scheme: dark)" />
    <meta name="theme-color" content="#FFFFFF" />
    <meta name="color-scheme" content="light dark" />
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
      [data-ringless] {
        outline: none;
      }
      :focus-visible:not(input, textarea, [data-ringless]) {
        outline: 2px solid #2563eb;
        outline-offset: -2px;
        box-shadow: inset 0 0 0 4px #fff;
      }
      /* For src/components/common/primitives.web.js. With :where, any style of the app's own wins. */
      :where(.view, .text) {
        box-sizing: border-box;
        margin: 0;
        padding: 0;
        border: 0 solid;
        background: none;
      }
      :where(.view) {
        display: flex;
        flex-flow: column;
        flex-shrink: 0;
        align-content: flex-start;
        align-items: stretch;
        min-width: 0;
        min-height: 0;
      }
      :where(.text) {
        font:
          14px -apple-system,
          BlinkMacSystemFont,
          'Segoe UI',
          Roboto,
          Helvetica,
          Arial,
          sans-serif;
        text-align: start;
        white-space: pre-wrap;
        overflow-wrap: break-word;
      }
      :where(.text > .text) {
        display: inline;
        font: inherit;
      }
      :where(.lines-1) {
        max-width: 100%;
        overflow: hidden;
        text-overflow: ellipsis;
        white-space: nowrap;
      }
      :where(.lines-2, .lines-3) {
        display: -webkit-box;
        max-width: 100%;
        overflow: clip;
        -webkit-box-orient: vertical;
        -webkit-line-clamp: 2;
      }
      :where(.lines-3) {
        -webkit-line-clamp: 3;
      }
      :where(.scrolls) {
        flex: 1 1 auto;
        overflow: hidden auto;
        contain: paint;
      }
      :where(.across) {
        flex-flow: row;
      }
      :where(.scrolls.across) {
        overflow: auto hidden;
        scrollbar-width: none;
      }
      button.view:enabled {
        cursor: pointer;
        touch-action: manipulation;
      }
      /* Unlike opacity, this needs no new layout. */
      button.view:enabled:active {
        box-shadow: inset 0 0 0 200px rgb(110 120 140 / 25%);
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
