<!doctype html>
<html lang="en-AU">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="theme-color" content="#1B4332" />
    <meta name="description" content="Prayer times, gatherings and your nearest mosque." />
    <title>Youth Companion</title>
    <link rel="icon" href="/favicon.png" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #1b4332;
      }
      #root {
        display: flex;
      }
      #splash {
        position: fixed;
        inset: 0;
        display: flex;
        background: #1b4332;
      }
      .splash-note {
        position: absolute;
        inset: auto 0 0;
        display: flex;
        align-items: center;
        justify-content: center;
        gap: 16px;
        padding: 16px 16px calc(16px + env(safe-area-inset-bottom));
        font:
          0.9375rem/1.5 Cairo,
          system-ui,
          sans-serif;
        color: white;
        background: #0d2818;
      }
      .splash-note button {
        min-height: 44px;
        padding: 0 20px;
        border: 0;
        border-radius: 14px;
        font: inherit;
        font-weight: 700;
        color: #0d2818;
        background: #d4af37;
      }
      :focus-visible {
        outline: 2px solid #b08d1e;
        outline-offset: -2px;
      }
      [data-icon] {
        display: block;
        flex: none;
        overflow: hidden;
        font: normal 1em/1 Ionicons;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <!-- The app removes this as it draws its first screen. -->
    <div id="splash">
      <noscript><div class="splash-note">Youth Companion needs JavaScript.</div></noscript>
      <svg
        role="img"
        aria-label="Loading Youth Companion"
        viewBox="0 0 100 100"
        width="88"
        height="88"
        style="margin: auto"
      >
        <path
          d="M50 4 63.5 17.5H82.5V36.5L96 50 82.5 63.5V82.5H63.5L50 96 36.5 82.5H17.5V63.5L4 50 17.5 36.5V17.5H36.5Z"
          fill="none"
          stroke="#d4af37"
          stroke-width="4"
          stroke-linejoin="round"
        />
        <path d="M49.75 28A22 22 0 1 0 71.05 56.4 18 18 0 1 1 49.75 28Z" fill="#d4af37" />
      </svg>
    </div>
  </body>
</html>
