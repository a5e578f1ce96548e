<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
    <link
      rel="preload"
      href="/fonts/plus-jakarta-sans-latin-wght-normal.woff2"
      as="font"
      type="font/woff2"
      crossorigin
    />
    <style id="expo-reset">
      @font-face {
        font-family: 'Plus Jakarta Sans';
        font-weight: 200 800;
        font-display: swap;
        src: url('/fonts/plus-jakarta-sans-latin-wght-normal.woff2');
      }
      @font-face {
        font-family: 'Plus Jakarta Sans';
        font-weight: 200 800;
        font-display: swap;
        src: url('/fonts/plus-jakarta-sans-latin-ext-wght-normal.woff2');
        unicode-range: U+0100-02BA, U+1E00-1EFF;
      }
      /* Linux otherwise snaps letters to whole pixels, which closes up this font's narrow spaces. */
      * {
        text-rendering: geometricPrecision;
      }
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
      }
      :focus-visible {
        outline: 2px solid #4d6fff;
        outline-offset: 2px;
      }
      h1:focus-visible {
        outline: none;
      }
      input:focus-visible,
      textarea:focus-visible {
        outline-offset: -1px;
      }
    </style>
  </head>
  <body>
    <noscript>Latchway needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
