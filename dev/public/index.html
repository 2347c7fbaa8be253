<!doctype html>
<html lang="vi">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Posybook</title>
    <style>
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
        flex: 1;
      }
      body [dir],
      body input,
      body textarea,
      body svg text {
        font-family: -apple-system, Inter, Roboto, system-ui, sans-serif;
      }
      /* React Navigation sets its own font inline. */
      [style*='system-ui'] {
        font-family: -apple-system, Inter, Roboto, system-ui, sans-serif !important;
      }
      input,
      textarea {
        outline: none;
      }
      * {
        scrollbar-width: none;
      }
      /* react-native-web colours an active switch teal, whatever `thumbColor` is. */
      [style*='rgb(0, 150, 136)'] {
        background-color: #fff !important;
      }
      /* A covered screen keeps its layout, as on a phone. Otherwise its list measures empty rows. */
      #root [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      .phone-frame {
        margin: auto;
        width: 390px;
        height: min(844px, 94vh);
        box-sizing: content-box;
        border: 8px solid #111827;
        border-radius: 36px;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
