<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="data:," />
    <title>Shift Scheduler</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        font-family: system-ui, sans-serif;
      }
      #root {
        display: flex;
      }
      /* React Native mirrors textAlign "left" in a right-to-left layout; this is react-native-web's class for it. */
      [dir='rtl'] [class*='-fdjqy7'] {
        text-align: right;
      }
      [dir='rtl'] :placeholder-shown {
        direction: rtl;
        unicode-bidi: normal;
      }
      /* A browser scrolls hidden overflow to reveal a focused field, which would displace a sheet. A phone only clips. */
      [style*='overflow: hidden'] {
        overflow: clip !important;
      }
      dialog {
        width: min(300px, 78vw);
        padding: 20px 20px 8px;
        border: 0;
        border-radius: 20px;
      }
      dialog::backdrop {
        background: rgb(0 0 0 / 40%);
      }
      dialog h2 {
        margin: 0;
        font-size: 18px;
      }
      dialog p {
        font-size: 15px;
        white-space: pre-line;
      }
      dialog form {
        display: flex;
        flex-wrap: wrap;
        justify-content: end;
      }
      dialog button {
        min-height: 44px;
        padding: 0 12px;
        border: 0;
        background: none;
        color: light-dark(#08695f, #5bd3c2);
        font: 600 15px system-ui;
      }
      dialog button.destructive {
        color: light-dark(#b3261e, #ff9c94);
      }
      .notice {
        position: fixed;
        inset: 12px 16px auto;
        z-index: 10;
        width: fit-content;
        margin: auto;
        padding: 12px 18px;
        border-radius: 22px;
        background: #22292d;
        color: #fff;
        font-size: 14px;
        pointer-events: none;
      }
      /* A multiline TextInput grows with its text. */
      textarea {
        field-sizing: content;
        outline-color: light-dark(#08695f, #5bd3c2);
      }
      .speech:not([hidden]) {
        position: fixed;
        inset: auto 16px 170px;
        z-index: 9;
        display: grid;
        gap: 8px;
        max-width: 360px;
        margin: auto;
        padding: 12px;
        border: 2px dashed #818c93;
        border-radius: 12px;
        background: Canvas;
        font-size: 13px;
      }
      .speech input,
      .speech select {
        min-width: 0;
        min-height: 36px;
        font: 15px system-ui;
      }
      .picker {
        min-height: 44px;
        margin-top: 8px;
        padding: 0 12px;
        border: 1px solid #818c93;
        border-radius: 12px;
        font: 16px system-ui;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
