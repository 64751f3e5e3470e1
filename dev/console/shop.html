<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Kumsal Store</title>
    <link rel="stylesheet" href="console.css" />
  </head>
  <body>
    <h1>Kumsal Store</h1>
    <p>A sample shop with the live chat embed. What you write in the chat appears in the app's Inbox.</p>
    <section>
      <h2>Indigo throw, €89.50</h2>
      Handwoven cotton, 180 × 220 cm.
    </section>
    <section>
      <h2>Sand towel, €24</h2>
      Light, quick to dry and softer with every wash.
    </section>
    <section>
      <h2>Linen robe, €72</h2>
      Stonewashed, in sizes S to XL.
    </section>
  </body>
</html>
