<!doctype html>
<html lang="ko">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>마이도</title>
    <link rel="icon" href="data:," />
    <style>
      html {
        height: 100%;
        background: light-dark(#d9d9de, #2c2c2e);
      }
      body {
        height: 100%;
        max-width: 390px;
        margin: 0 auto;
        overflow: hidden;
        /* Keeps sheets and dialogs within the phone's width. */
        contain: paint;
        /* Korean wraps between words, as on the phone. */
        word-break: keep-all;
      }
      #root {
        display: flex;
        height: 100%;
      }
      /* One family for Hangul and Latin, as on the phone. Icons name their font inline. */
      body :is([dir="auto"], input, textarea) {
        font-family: -apple-system, "Noto Sans CJK KR", system-ui, sans-serif;
      }
      /* A word wider than its row wraps, as on the phone. */
      body [dir="auto"] {
        overflow-wrap: anywhere;
      }
      /* Japanese text names the iOS font inline. It gets Japanese glyph forms and line breaks. */
      body [style*="Hiragino Sans"] {
        font-family: "Hiragino Sans", "Noto Sans CJK JP", sans-serif !important;
        -webkit-locale: "ja";
        word-break: normal;
      }
      /* react-native-web ignores `thumbColor` while a switch is on. */
      div:has(+ input[role="switch"]) {
        background-color: #fff !important;
      }
      input,
      textarea {
        outline: none;
        /* A field shrinks to fit its row, as on the phone. */
        min-width: 0;
      }
      /* A field of several lines grows with its text, as on the phone. */
      textarea {
        field-sizing: content;
      }
      /* A covered screen keeps its layout, as on the phone. FlashList would cache row heights of 0. */
      [aria-hidden="true"][style*="display: none"] {
        display: flex !important;
        visibility: hidden;
      }
      * {
        scrollbar-width: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
