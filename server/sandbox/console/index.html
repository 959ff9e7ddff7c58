<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Sandbox console</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/sandbox/console/console.css" />
    <script type="module" src="/sandbox/console/console.js"></script>
  </head>
  <body>
    <header>
      <h1>Sandbox console</h1>
      <p class="hint">
        No real money moves, and no message leaves this server.
        <a href="/" target="_blank">Open the app</a>
      </p>
    </header>
    <p id="problem" role="alert"></p>

    <form id="unlock" class="panel" hidden>
      <label for="key">Sandbox key</label>
      <input id="key" required autocomplete="off" />
      <p class="hint">
        It follows the # in the console's address, which the server printed when it started.
      </p>
      <button>Open</button>
    </form>

    <main hidden>
      <section class="tile" aria-labelledby="clock-title">
        <h2 id="clock-title">Clock</h2>
        <p id="today" class="figure" aria-live="polite"></p>
        <p id="time"></p>
        <fieldset id="moves" class="choices" aria-label="Move the clock">
          <button id="next-day">+1 day</button>
          <button id="next-month">+1 month</button>
          <button id="bill" class="outline">Run billing now</button>
        </fieldset>
        <label class="tick">
          <input id="outage" type="checkbox" /> Skip billing on the way, as in an outage
        </label>
        <p id="hours" class="hint"></p>
        <p id="progress" class="hint" role="status">The clock only moves forward.</p>
      </section>

      <section class="panel" aria-labelledby="gateway-title">
        <h2 id="gateway-title">Payment gateway</h2>
        <form id="gateway">
          <fieldset class="options" aria-labelledby="gateway-title">
            <label
              ><input type="radio" name="mode" value="approve" /><b>Approve</b> The 4000 sample
              cards are still declined</label
            >
            <label
              ><input type="radio" name="mode" value="decline" /><b>Decline</b> Every charge and
              refund is refused</label
            >
            <label
              ><input type="radio" name="mode" value="unavailable" /><b>Unavailable</b> Nothing
              reaches the gateway</label
            >
            <label
              ><input type="radio" name="mode" value="lose_reply" /><b>Lose replies</b> Money moves,
              but we do not hear of it</label
            >
          </fieldset>
          <label for="latency">Latency in milliseconds</label>
          <input id="latency" name="latencyMs" type="number" min="0" max="120000" required />
          <b id="card-form-title">Add Card asks for</b>
          <fieldset class="options" aria-labelledby="card-form-title">
            <label
              ><input type="radio" name="cardForm" value="cvc" /><b>CVC</b> The digits on the back
              of the card</label
            >
            <label
              ><input type="radio" name="cardForm" value="korean" /><b>Korean form</b> Password
              digits, and a birth date or business number</label
            >
          </fieldset>
        </form>
        <details>
          <summary>Sample cards</summary>
          <dl>
            <dt>4242 4242 4242 4242</dt>
            <dd>Approved</dd>
            <dt>4000 0000 0000 0002</dt>
            <dd>Declined, with no reason</dd>
            <dt>4000 0000 0000 0010</dt>
            <dd>Too little money</dd>
            <dt>4000 0000 0000 0028</dt>
            <dd>Over the limit</dd>
            <dt>4000 0000 0000 0036</dt>
            <dd>Can no longer be used</dd>
          </dl>
        </details>
      </section>

      <section aria-labelledby="outbox-title">
        <h2 id="outbox-title">Outbox</h2>
        <p class="hint">The latest 50 texts and e-mails, with their codes.</p>
        <ul
          id="outbox"
          class="rows"
          tabindex="0"
          aria-labelledby="outbox-title"
          data-empty="Nothing has been sent yet."
        ></ul>
      </section>

      <section aria-labelledby="ledger-title">
        <h2 id="ledger-title">Gateway ledger</h2>
        <p class="hint">The latest 50 orders, as the gateway recorded them.</p>
        <ul
          id="ledger"
          class="rows"
          tabindex="0"
          aria-labelledby="ledger-title"
          data-empty="Nothing has been charged yet."
        ></ul>
      </section>

      <section aria-labelledby="centers-title">
        <h2 id="centers-title">Centers</h2>
        <label for="search">Find a center by name or address</label>
        <input id="search" type="search" maxlength="100" autocomplete="off" />
        <p id="matches" class="hint" role="status"></p>
        <ul id="centers" class="rows" aria-labelledby="centers-title"></ul>
      </section>

      <section aria-labelledby="door-title">
        <h2 id="door-title">Today's entry code</h2>
        <div id="door" class="panel" data-empty="Choose a center to see its QR code."></div>
      </section>
    </main>
  </body>
</html>
