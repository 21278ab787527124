<!doctype html>
<html lang="en-JM">
  <head>
    <meta charset="utf-8" />
    <!-- build:policy -->
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="referrer" content="no-referrer" />
    <meta name="robots" content="noindex" />
    <meta name="format-detection" content="telephone=no, date=no" />
    <meta name="description" content="Vehicle papers shared with you for a limited time." />
    <title>Criss rental pass</title>
    <!-- The script comes first, so that the fonts download while its requests are in flight. -->
    <!-- build:script -->
    <!-- build:theme -->
    <!-- build:styles -->
  </head>
  <body>
    <svg class="icon-definitions" aria-hidden="true">
      <symbol id="mark" viewBox="14 14 68 68">
        <path d="M60 25.5A26 26 0 1 0 69.5 61" stroke-width="10" />
        <path d="M39 47l9 9 26-25" stroke-width="9" />
      </symbol>
      <symbol id="check" viewBox="0 0 24 24"><path d="M7.5 12.5l3 3 6-7" /></symbol>
      <symbol id="clock" viewBox="0 0 24 24"><path d="M12 6.5V13h4.5" /></symbol>
      <symbol id="alert" viewBox="0 0 24 24"><path d="M12 6.5v6m0 4.5v.1" /></symbol>
      <symbol id="cross" viewBox="0 0 24 24"><path d="M8 8l8 8m0-8l-8 8" /></symbol>
      <symbol id="plus" viewBox="0 0 24 24"><path d="M5 12h14M12 5v14" /></symbol>
      <symbol id="minus" viewBox="0 0 24 24"><path d="M5 12h14" /></symbol>
      <symbol id="expand" viewBox="0 0 24 24">
        <path d="M14 4h6v6m0-6l-6 6M10 20H4v-6m0 6l6-6" />
      </symbol>
      <symbol id="lock" viewBox="0 0 24 24">
        <rect x="4.5" y="10" width="15" height="11" rx="2.5" />
        <path d="M8 10V7a4 4 0 0 1 8 0v3" />
      </symbol>
      <symbol id="unlink" viewBox="0 0 24 24">
        <path d="M9.5 17H7A5 5 0 0 1 7 7h2.5m5 0H17a5 5 0 0 1 0 10h-2.5" />
      </symbol>
      <symbol id="signal" viewBox="0 0 24 24">
        <path d="M2.5 9a14 14 0 0 1 19 0M6 12.5a9 9 0 0 1 12 0M9 16a4.5 4.5 0 0 1 6 0m-3 3.5v.1" />
      </symbol>
      <symbol id="offline" viewBox="0 0 24 24">
        <use href="#signal" />
        <path d="M4 3l16 17" />
      </symbol>
      <symbol id="warning" viewBox="0 0 24 24">
        <circle cx="12" cy="12" r="9.5" />
        <use href="#alert" />
      </symbol>
    </svg>

    <header>
      <div class="column">
        <svg class="icon mark" aria-hidden="true"><use href="#mark" /></svg>
        <h1>Criss rental pass</h1>
        <span class="access-label">Read-only</span>
      </div>
    </header>
    <main class="column">
      <noscript><p class="card">Turn on JavaScript to open this pass.</p></noscript>
    </main>

    <!-- build:templates -->
  </body>
</html>
