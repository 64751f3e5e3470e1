<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Dostika dev console</title>
    <link rel="stylesheet" href="console.css" />
    <script type="module" src="console.js"></script>
  </head>
  <body>
    <h1>Dostika dev console</h1>

    <section>
      <h2>Test logins</h2>
      <p>A code works once. After using one, wait for the next.</p>
      <table>
        <thead>
          <tr>
            <th>Account</th>
            <th>Email</th>
            <th>Password</th>
            <th>Code</th>
          </tr>
        </thead>
        <tbody id="logins"></tbody>
      </table>
      <p>Invitations and other outgoing emails are in <a href="/api/sent-mails">sent mail</a>.</p>
    </section>

    <form action="/api/whatsapp-messages" data-channel-type="whatsapp">
      <h2>Write as a WhatsApp customer</h2>
      <label>Name <input name="name" value="Ayşe Yıldız" required /></label>
      <label>Phone, digits only <input name="waId" value="905321234567" pattern="\d{5,15}" /></label>
      <label>Business-scoped id, for a customer without a phone <input name="userId" placeholder="TR.1001" /></label>
      <label>Group id, for a group message <input name="groupId" /></label>
      <label>Message <textarea name="body" dir="auto" required>Merhaba! Is my order on its way?</textarea></label>
      <button>Send message</button> <output></output>
    </form>

    <form action="/api/messenger-messages">
      <h2>Write on Instagram or Facebook</h2>
      <label
        >Channel
        <select name="channelType">
          <option>instagram</option>
          <option>facebook</option>
        </select></label
      >
      <label>Name, or empty to fail the profile lookup <input name="name" value="Léa Martin" /></label>
      <label>Sender id <input name="senderId" value="5614879045272581" required /></label>
      <label>Message <textarea name="body" dir="auto" required>Is the indigo throw in stock?</textarea></label>
      <button>Send message</button> <output></output>
    </form>

    <form action="/api/comments">
      <h2>Comment on a post</h2>
      <p>The demo filters hide “free followers” on Instagram and flag “refund” on Facebook.</p>
      <label
        >Channel
        <select name="channelType">
          <option>instagram</option>
          <option>facebook</option>
        </select></label
      >
      <label>Name <input name="name" value="lea.maison" required /></label>
      <label>Comment <textarea name="body" dir="auto" required>How much is the large one?</textarea></label>
      <button>Post comment</button> <output></output>
    </form>

    <form action="/api/composed-emails">
      <h2>Send an email</h2>
      <label>From <input name="from" value="Derya Koç &lt;derya@koc.example&gt;" required /></label>
      <label>Subject <input name="subject" value="Wholesale prices" /></label>
      <label>In-Reply-To, the message-id of a sent mail <input name="inReplyTo" /></label>
      <label>Text <textarea name="text" dir="auto" required>Could you send me your price list?</textarea></label>
      <label>HTML, optional <textarea name="html"></textarea></label>
      <button>Send email</button> <output></output>
    </form>

    <section>
      <h2>Live chat</h2>
      <p>Write as a visitor of the <a href="/shop">sample shop</a>.</p>
    </section>

    <form action="/api/ai-answers">
      <h2>Set the next AI answer</h2>
      <label>Text. HANDOFF leaves the conversation to a person <input name="text" value="HANDOFF" required /></label>
      <button>Queue answer</button> <output></output> <a href="/api/ai-requests">Prompts received</a>
    </form>

    <form action="/api/meta-faults" data-channel-type="whatsapp">
      <h2>Fail the next WhatsApp reply</h2>
      <label>
        Fault
        <select name="fault" data-json>
          <option value='{"errorCode":130429}'>Throttled</option>
          <option value='{"errorCode":190,"httpStatus":401}'>Access token expired</option>
          <option value='{"statuses":["failed"],"statusErrorCode":131047}'>Accepted, then reply window closed</option>
          <option value='{"statuses":["failed"],"statusErrorCode":131026}'>Accepted, then undeliverable</option>
          <option value='{"shouldDropResponse":true,"statuses":[]}'>Accepted, with no response or status</option>
          <option value='{"shouldReportBeforeResponse":true,"statuses":["read","sent","delivered"]}'>
            Statuses early and out of order
          </option>
        </select>
      </label>
      <button>Inject fault</button> <output></output>
    </form>

    <form action="/api/template-reviews">
      <h2>Review a template</h2>
      <label>Name, or empty for every pending template <input name="name" placeholder="order_shipped" /></label>
      <label
        >Decision
        <select name="event">
          <option>APPROVED</option>
          <option>REJECTED</option>
          <option>PAUSED</option>
          <option>DISABLED</option>
        </select></label
      >
      <label
        >Reason of a rejection
        <select name="reason">
          <option>INVALID_FORMAT</option>
          <option>INCORRECT_CATEGORY</option>
          <option>ABUSIVE_CONTENT</option>
        </select></label
      >
      <button>Review</button> <output></output>
    </form>

    <form action="/api/calls">
      <h2>Ring an extension</h2>
      <label
        >Extension: Deniz 104, Selin 101, Kerem 102, Omar 103
        <input name="extension" value="104" pattern="\d{1,6}" required
      /></label>
      <label>Caller ID, or empty to withhold it <input name="from" value="05327418520" /></label>
      <button>Ring</button> <output></output>
    </form>

    <form action="/api/call-hangups">
      <h2>Hang up as the customer</h2>
      <p>
        From the app, 486 is busy, 404 is unknown and 480 does not answer. <a href="/api/calls">The call list</a> shows
        mute, hold and the keys pressed.
      </p>
      <button>Hang up</button> <output></output>
    </form>
  </body>
</html>
