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
    </style>
  </head>
  <body>
    <div id="phone">
      <p>Bundling the app. The first time takes about a minute.</p>
    </div>
    <script
      defer
      src="/dev/phone/preview/main.bundle?platform=web&dev=true"
      onerror="
        document.querySelector('#phone p').textContent =
          'Bundling failed. The terminal says why.'
      "></script>
  </body>
</html>
