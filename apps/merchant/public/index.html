<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: light-dark(#f7f3ea, #12100c);
        touch-action: manipulation;
      }
      #root {
        display: flex;
      }
      /* Focusing a field in a sheet that is still rising must not scroll the layer around it. */
      [role='dialog'],
      [role='dialog'] > div {
        overflow: clip !important;
      }
      /* A covered screen keeps its layout. Rows with no height would all fit, so its lists would
         render every dish and order. */
      [aria-hidden='true'][style*='display: none']:has([role='main']) {
        display: flex !important;
        visibility: hidden;
      }
      /* A tab that is not in front lies under the one that is, and need not be painted. */
      [role='main'][inert] {
        visibility: hidden;
      }
      ::selection {
        background: rgba(255, 168, 38, 0.3);
      }
    </style>
  </head>
  <body>
    <noscript>The console needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
