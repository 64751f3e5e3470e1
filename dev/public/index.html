<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #54656f;
      }
      #root {
        display: flex;
        max-width: 430px;
        margin: auto;
        overflow: hidden;
      }
      input,
      textarea {
        outline: none;
      }
      /* React Native mirrors the alignment of a Text, and not that of a TextInput. */
      body[dir='rtl'] [style*='text-align: left']:not(input, textarea) {
        text-align: right !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
