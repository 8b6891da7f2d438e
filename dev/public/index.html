<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Creasebook</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* On a phone a covered screen keeps its layout. React Navigation sets display: none in a browser,
         which makes FlashList measure a height of 0, mount every row and lose its scroll offset. */
      #root [aria-hidden='true'][style*='display: none'],
      #root [style*='display: none']:has(> [aria-hidden='true']) {
        display: flex !important;
        visibility: hidden;
        content-visibility: hidden;
      }
      .watch-page {
        flex: 1;
        display: flex;
        flex-direction: column;
        align-items: center;
        justify-content: center;
        gap: 40px;
        background: #e2e8f0;
        font:
          14px system-ui,
          sans-serif;
      }
      .watch-display {
        position: relative;
        display: flex;
        flex: none;
        overflow: hidden;
        border-radius: 50%;
        background: #000000;
        box-shadow:
          0 0 0 12px #000000,
          0 0 0 17px #475569;
      }
      /* Wear OS draws its scroll bar over the content; a desktop scroll bar would narrow it. */
      .watch-display * {
        scrollbar-width: none;
      }
      .watch-page nav a {
        padding: 16px;
        color: #1d4ed8;
      }
      .watch-page nav a[aria-current='true'] {
        color: #111827;
        font-weight: bold;
        text-decoration: none;
      }
    </style>
  </head>
  <body>
    <main id="root"></main>
  </body>
</html>
