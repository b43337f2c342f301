<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Simulated broker · Holdline</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="style.css" />
    <script defer src="main.js"></script>
  </head>
  <body>
    <header>
      <div class="title">
        <h1>Simulated broker</h1>
        <p>Server <b>Holdline-Sim</b> · no real money</p>
      </div>
      <label
        >Account
        <select id="account"></select
      ></label>
      <dl>
        <div>
          <dt>Balance</dt>
          <dd id="balance">–</dd>
        </div>
        <div>
          <dt>Equity</dt>
          <dd id="equity">–</dd>
        </div>
      </dl>
    </header>
    <p id="notice" role="status"></p>
    <main>
      <div class="column">
        <section class="lead">
          <div>
            <h2>Watch Holdline work</h2>
            <p>
              Buys too much gold, then lets it fall for 30 seconds. Keep the app open beside this page: the
              largest loser is closed, then the day is locked.
            </p>
          </div>
          <button id="bad-day" class="primary">Start a bad day</button>
        </section>
        <section>
          <h2>Prices</h2>
          <div id="prices"></div>
        </section>
        <section>
          <h2>Positions and orders</h2>
          <div id="positions"></div>
        </section>
        <section>
          <h2>Requests from Holdline</h2>
          <div id="requests"></div>
        </section>
      </div>
      <div class="column">
        <section>
          <h2>Trade</h2>
          <form id="trade">
            <label
              >Symbol
              <select name="symbol"></select
            ></label>
            <label
              >Type
              <select name="type">
                <option value="buy">Buy</option>
                <option value="sell">Sell</option>
                <option value="buy_limit">Buy limit</option>
                <option value="sell_limit">Sell limit</option>
                <option value="buy_stop">Buy stop</option>
                <option value="sell_stop">Sell stop</option>
              </select></label
            >
            <label>Lots <input name="volume" type="number" step="any" min="0" value="1" required /></label>
            <label>Price, if pending <input name="price" type="number" step="any" /></label>
            <label>Stop-loss <input name="sl" type="number" step="any" /></label>
            <label>Take-profit <input name="tp" type="number" step="any" /></label>
            <footer>
              <label class="check"><input name="expert" type="checkbox" /> Placed by an EA</label
              ><button class="primary">Send order</button>
            </footer>
          </form>
        </section>
        <section>
          <h2>Faults that Holdline meets</h2>
          <form id="faults">
            <label
              >Refuse requests
              <select name="retcode">
                <option value="">No</option>
                <option value="10018">Market closed</option>
                <option value="10004">Requote</option>
                <option value="10006">Rejected</option>
              </select></label
            >
            <label>Replies to lose <input name="loseReplies" type="number" min="0" /></label>
            <label
              >Share filled, 0–1 <input name="fillRatio" type="number" step="any" min="0" max="1"
            /></label>
            <label>Fill delay, ms <input name="fillDelayMs" type="number" min="0" /></label>
            <label>Slippage, points <input name="slippagePoints" type="number" /></label>
            <label>Deals late, ms <input name="dealLagMs" type="number" min="0" /></label>
            <label class="check"><input name="offline" type="checkbox" /> Offline</label>
            <label class="check"><input name="silent" type="checkbox" /> Silent</label>
            <label class="check"><input name="unreadable" type="checkbox" /> Reads fail</label>
            <label class="check"><input name="hangHistory" type="checkbox" /> History hangs</label>
            <label class="check"><input name="hangLogin" type="checkbox" /> Login hangs</label>
            <label class="check"><input name="algoTradingOff" type="checkbox" /> Algo trading off</label>
            <footer>
              <button type="reset">Clear all</button><button class="primary">Apply faults</button>
            </footer>
          </form>
        </section>
        <section>
          <h2>Replay a tick file</h2>
          <form id="replay">
            <label class="wide"
              >CSV of time_ms, bid, ask; plain or gzipped
              <input name="file" type="file" accept=".csv,.gz" required
            /></label>
            <label
              >Symbol
              <select name="symbol"></select
            ></label>
            <label>Speed <input name="speed" type="number" step="any" min="0.1" value="10" /></label>
            <label
              >Minutes to skip <input name="skipMinutes" type="number" step="any" min="0" value="0"
            /></label>
            <label class="check wide"
              ><input name="fromCurrentPrice" type="checkbox" checked /> Start from the current price</label
            >
            <footer>
              <p id="replay-progress"></p>
              <button type="button" id="stop-replay" hidden>Stop</button
              ><button class="primary">Replay</button>
            </footer>
          </form>
        </section>
        <section>
          <h2>Open an account to connect in the app</h2>
          <form id="new-account">
            <label>Login <input name="login" inputmode="numeric" pattern="\d+" required /></label>
            <label>Password <input name="password" autocomplete="off" required /></label>
            <label>Balance <input name="balance" type="number" step="any" value="10000" required /></label>
            <footer>
              <label class="check"
                ><input name="market" type="checkbox" checked /> Prices move by themselves</label
              ><button class="primary">Open account</button>
            </footer>
          </form>
        </section>
      </div>
    </main>
  </body>
</html>
