<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Ustapad phone preview</title>
    <link rel="icon" href="data:," />
    <!-- react-native-web fills this. Tailwind comes after it, and so wins. -->
    <style id="react-native-stylesheet">
      /* A covered screen keeps its size, as on a phone. Rows that measure zero make a list draw them all. */
      #phone [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
    <link rel="stylesheet" href="/preview.css" />
    <style>
      @font-face {
        font-family: MaterialDesignIcons;
        src: url('/icons.ttf');
      }
      body {
        background: #e2e8f0;
      }
      input:focus,
      textarea:focus {
        outline: none;
      }
      #phone {
        display: flex;
        height: 100dvh;
        max-width: 430px;
        margin: auto;
        overflow: clip;
      }
      #phone > p {
        margin: auto;
        padding: 32px;
        text-align: center;
      }
      #handed {
        width: min(840px, 100%);
        padding: 0 16px 16px;
        border-radius: 12px;
      }
      #handed header {
        position: sticky;
        top: 0;
        display: flex;
        align-items: center;
        gap: 16px;
        padding: 16px 0;
        background: inherit;
      }
      #handed :is(a, button) {
        text-decoration: underline;
      }
      #handed-title {
        flex: 1;
        font-weight: 600;
        overflow-wrap: anywhere;
      }
      #handed-text {
        font-size: 13px;
        white-space: pre-wrap;
        overflow-wrap: anywhere;
      }
      #handed-page {
        width: 210mm;
        height: 297mm;
        margin-top: 12px;
        border: 1px solid silver;
        background: white;
        color-scheme: light;
      }
    </style>
  </head>
  <body>
    <div id="phone">
      <p>Bundling the app. The first time takes about a minute.</p>
    </div>
    <!-- outsideTheApp.ts shows here what the app has handed to the phone. -->
    <dialog id="handed" aria-labelledby="handed-title">
      <header>
        <h1 id="handed-title"></h1>
        <a id="handed-download">Download</a>
        <form method="dialog"><button>Back to app</button></form>
      </header>
      <pre id="handed-text"></pre>
      <iframe id="handed-page" title="The PDF's page" sandbox></iframe>
    </dialog>
    <script
      defer
      src="/dev/phone/preview/main.bundle?platform=web&dev=true"
      onerror="
        document.querySelector('#phone p').textContent =
          'Bundling failed. The terminal says why.'
      "></script>
  </body>
</html>
