<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Tramo</title>
    <link rel="icon" href="data:," />
    <link rel="preload" href="Lato-Regular.ttf" as="font" crossorigin />
    <link rel="preload" href="Lato-Bold.ttf" as="font" crossorigin />
    <link rel="preload" href="Lato-Black.ttf" as="font" crossorigin />
    <style>
      @font-face {
        font-family: Lato-Regular;
        src: url(Lato-Regular.ttf);
      }
      @font-face {
        font-family: Lato-Bold;
        src: url(Lato-Bold.ttf);
      }
      @font-face {
        font-family: Lato-Black;
        src: url(Lato-Black.ttf);
      }
      :root {
        --inset-top: 47px;
        --inset-bottom: 34px;
        --system-bar-color: light-dark(#111, #fff);
        color-scheme: light dark;
      }
      /* A small device has a short status bar and no home indicator. */
      @media (max-height: 700px) {
        :root {
          --inset-top: 20px;
          --inset-bottom: 0px;
        }
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: none;
      }
      /* A native text input has no focus ring. */
      input:focus,
      textarea:focus {
        outline: none;
      }
      /* A desktop browser has no insets, so elements that ask for them get a device's. */
      [style*='env(safe-area-inset-top)'] {
        padding: var(--inset-top) 0 var(--inset-bottom) !important;
      }
      /* The status bar and the home indicator show what the app draws beneath them. */
      html::before,
      body::before,
      body::after {
        position: fixed;
        z-index: 100000;
        pointer-events: none;
      }
      html::before {
        content: '9:41' / '';
        left: 32px;
        color: var(--system-bar-color);
        font: 15px / var(--inset-top) Lato-Bold;
      }
      body::before {
        content: '';
        top: calc(var(--inset-top) / 2 - 6px);
        right: 26px;
        width: 50px;
        height: 12px;
        background: var(--system-bar-color);
        mask: url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 50 12'%3E%3Cpath d='M0 8h3v4H0zM4.7 6h3v6h-3zM9.4 3h3v9h-3zM14 0h3v12h-3zM48 4h1.5v4H48z'/%3E%3Crect x='24' width='23' height='12' rx='3.5'/%3E%3C/svg%3E");
      }
      body::after {
        content: '';
        bottom: calc(var(--inset-bottom) - 26px);
        left: calc(50% - 67px);
        width: 134px;
        height: 5px;
        border-radius: 3px;
        background: var(--system-bar-color);
      }
      /*
       * A covered screen keeps its layout, as on a device. With display: none, a virtualized list
       * measures its rows as 0 high and renders all of them.
       */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="preview.js"></script>
  </body>
</html>
