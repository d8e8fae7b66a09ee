/* The styles of the first response. Those of later states are in call/call.css. */
:root {
  color-scheme: light dark;
  --background: #f2f2f7;
  --surface: #ffffff;
  --text: #0b0b0f;
  --secondary-text: #62626b;
  --accent: #1659d9;
  --accept: #1a8238;
  --end: #d92b25;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #000000;
    --surface: #1c1c1e;
    --text: #ffffff;
    --secondary-text: #a1a1aa;
    --accent: #74a7ff;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  max-width: 420px;
  min-height: 100vh;
  min-height: 100dvh;
  margin: auto;
  padding: 0 16px;
  background: var(--background);
  color: var(--text);
  font:
    1.0625rem/1.4 system-ui,
    sans-serif;
  text-align: center;
  text-wrap: balance;
  overflow-wrap: break-word;
}

main {
  display: flex;
  flex: 1;
  flex-direction: column;
}

header {
  margin-top: auto;
  padding-top: 24px;
}

h1 {
  font-size: 2rem;
  line-height: 1.2;
}

h2 {
  font-size: 1.0625rem;
}

p {
  margin-top: 6px;
}

a {
  color: var(--accent);
}

svg {
  width: 20px;
  height: 20px;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.75;
  stroke-linecap: round;
  stroke-linejoin: round;
  vertical-align: middle;
}

header > svg {
  width: 80px;
  height: 80px;
  margin-bottom: 20px;
  padding: 22px;
  border-radius: 50%;
  background: var(--surface);
  color: var(--accent);
}

.title {
  font-size: 1.25rem;
  font-weight: 600;
}

#status {
  min-height: 1.4em;
  outline: 0;
  font-size: 1.25rem;
}

.hint {
  color: var(--secondary-text);
  font-size: 0.9375rem;
}

.card {
  margin-top: 16px;
  padding: 16px;
  border-radius: 20px;
  background: var(--surface);
}

/* The main button stays under the thumb however long the content above it is. */
.controls {
  position: sticky;
  bottom: 0;
  display: flex;
  margin-top: auto;
  padding: 16px 0 8px;
  background: var(--background);
}

button,
.button {
  width: 100%;
  min-height: 48px;
  padding: 12px 16px;
  border: 1px solid transparent; /* Drawn in forced-colors mode. */
  border-radius: 36px;
  background: var(--surface);
  color: var(--accent);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
  touch-action: manipulation;
}

button:active,
.button:active {
  filter: brightness(0.88);
}

#main-button {
  min-height: 72px;
  background: var(--accept);
  color: #ffffff;
  font-size: 1.375rem;
  line-height: 1.15;
}

#main-button.end {
  background: var(--end);
}

:focus-visible {
  outline: 3px solid var(--accent);
  outline-offset: 2px;
}

#copy-link {
  margin-top: 12px;
}

#link-address {
  word-break: break-all;
}

/* By default these two languages wrap in the middle of a word. */
:lang(ja) {
  line-break: strict;
  word-break: auto-phrase;
}

:lang(ko) {
  word-break: keep-all;
}

summary,
nav a {
  display: block;
  padding: 12px;
  cursor: pointer;
}

summary::-webkit-details-marker {
  display: none;
}

nav {
  columns: 2;
}

nav a {
  text-decoration: none;
}

[aria-current] {
  color: var(--text);
  font-weight: 600;
}

/* shell/main.ts sets data-support. Without it, the browser could not run the script. */
[hidden],
[data-support='supported'] #unsupported,
html:not([data-support='supported']) #status,
html:not([data-support='cannot-encrypt']) #cannot-encrypt,
html:not([data-support='no-microphone-api']) #no-microphone-api {
  display: none;
}

@media (min-width: 600px) and (min-height: 760px) {
  body {
    padding: calc(50vh - 360px) 16px;
  }
}
