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
      }
    </style>
  </head>
  <body>
    <main id="root"></main>
  </body>
</html>
