<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#FAF9FB" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#130D19" media="(prefers-color-scheme: dark)" />
    <meta name="description" content="Log a paycheck, split it four ways and see what is safe to spend." />
    <title>Teen Budget Planner</title>
    <style id="expo-reset">
      html,
      body,
      #root {
        height: 100%;
      }
      /* The theme's page colours, shown until the script has loaded. */
      html {
        background: #faf9fb;
      }
      @media (prefers-color-scheme: dark) {
        html:not([data-theme='light']) {
          background: #130d19;
        }
      }
      html[data-theme='light'] {
        color-scheme: light;
      }
      html[data-theme='dark'] {
        color-scheme: dark;
        background: #130d19;
      }
      body {
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
        flex: 1;
      }
    </style>
    <script src="/theme.js"></script>
  </head>
  <body>
    <noscript>Teen Budget Planner needs JavaScript. Turn it on, then reload this page.</noscript>
    <div id="root"></div>
  </body>
</html>
