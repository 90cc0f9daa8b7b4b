<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Clavija</title>
    <link rel="icon" href="data:," />
    <link rel="preload" href="/icons.ttf" as="font" crossorigin />
    <style>
      @font-face {
        font-family: MaterialDesignIcons;
        src: url(/icons.ttf);
      }
      body {
        margin: 0;
        background: #000;
        color: #fff;
        font:
          15px Roboto,
          system-ui,
          sans-serif;
      }
      #root {
        display: flex;
        height: 100dvh;
        overflow: hidden;
        background: #000;
      }
      #root * {
        scrollbar-width: thin;
        scrollbar-color: #808080 transparent;
      }
      /* A covered screen keeps its size, as on a phone. Without one, its lists lose their place and draw every row. */
      #root [hidden],
      #root [aria-hidden='true']:where([style*='display: none']) {
        display: flex !important;
        visibility: hidden;
        content-visibility: hidden;
      }
      #building {
        margin: auto;
        padding: 16px;
        text-align: center;
        white-space: pre-line;
        accent-color: #5f9ea0;
      }
      #controls {
        padding: 16px;
        color-scheme: dark;
        accent-color: #5f9ea0;
      }
      #controls fieldset {
        margin: 12px 0;
        border: 1px solid #808080;
        border-radius: 4px;
        min-width: 0;
      }
      #controls label {
        display: block;
        padding: 4px 0;
      }
      #controls input[type='file'] {
        max-width: 100%;
      }
      #strings div {
        display: grid;
        grid-template-columns: 72px 1fr 64px;
        gap: 8px;
        align-items: center;
        padding: 2px 0;
      }
      #strings input {
        min-width: 0;
      }
      #pairs,
      #all {
        display: flex;
        flex-wrap: wrap;
        gap: 4px;
      }
      @media (min-width: 960px) and (orientation: landscape) {
        body {
          display: grid;
          grid-template-columns: 1fr 390px 1fr;
          align-items: center;
          height: 100dvh;
          background: #161616;
        }
        #root {
          grid-column: 2;
          height: min(844px, 100dvh);
          outline: 1px solid #808080;
        }
        #controls {
          max-width: 320px;
          max-height: 92dvh;
          overflow: auto;
        }
      }
    </style>
  </head>
  <body>
    <main id="root">
      <div id="building">
        <progress aria-label="Building"></progress>
        <p>Building Clavija…</p>
      </div>
    </main>
    <details id="controls">
      <summary>Test controls</summary>
      <fieldset id="source">
        <legend>What the app hears</legend>
        <label
          ><input type="radio" name="source" value="real" checked /> This
          computer’s microphone</label
        >
        <label
          ><input type="radio" name="source" value="virtual" /> The virtual
          charango or WAV file</label
        >
        <label
          ><input type="radio" name="source" value="denied" /> Nothing: access
          denied</label
        >
      </fieldset>
      <fieldset id="strings">
        <legend>Virtual charango, and its cents off</legend>
      </fieldset>
      <fieldset id="pairs">
        <legend>Both strings of a course</legend>
      </fieldset>
      <fieldset id="all">
        <legend>All ten</legend>
      </fieldset>
      <fieldset>
        <label
          >Play a WAV file to the app
          <input id="wav" type="file" accept=".wav,audio/wav"
        /></label>
        <span id="wav-error"></span>
      </fieldset>
      <label
        ><input id="call" type="checkbox" /> A phone call is under way</label
      >
    </details>
    <dialog id="site-settings">
      <p>
        On a phone this opens the system’s settings. Here, allow the microphone
        from the icon beside the address.
      </p>
      <form method="dialog"><button>OK</button></form>
    </dialog>
    <script>
      const note = document.querySelector('#building p');
      const began = Date.now();
      const counter = setInterval(() => {
        note.textContent = `Building Clavija… ${Math.round((Date.now() - began) / 1000)} s\nThe first build takes about a minute.`;
      }, 1000);
      const production = new URLSearchParams(location.search).has('production');
      const bundle = document.createElement('script');
      bundle.src = `/dev/index.bundle?platform=web&dev=${!production}&minify=${production}`;
      bundle.onload = () => clearInterval(counter);
      bundle.onerror = () => {
        clearInterval(counter);
        note.textContent = 'The build failed. The terminal says why.';
      };
      document.body.append(bundle);
      document.querySelector('#controls').open = innerWidth >= 960;
    </script>
  </body>
</html>
