/* The styles of the states that follow the first tap. They build on shell/shell.css. */
@keyframes pulse {
  from {
    box-shadow: 0 0 0 0 var(--accent);
  }
  to {
    box-shadow: 0 0 0 16px transparent;
  }
}

@media (prefers-reduced-motion: no-preference) {
  [data-phase='waiting'] header > svg {
    animation: pulse 1.6s ease-out infinite;
  }
}

/*
 * A reply or focused button that scrolls into view must clear the sticky `.controls`. This is their
 * height with a two-line label.
 */
html {
  scroll-padding-bottom: calc(3.25rem + 50px);
}

/* Picking a language loads a new page, which would end the call. */
[data-phase='waiting'] footer,
[data-phase='talking'] footer {
  visibility: hidden;
}

[data-phase='waiting'] nav,
[data-phase='talking'] nav {
  display: none;
}

/* Once an attempt is over, its outcome matters more than the name. */
[data-phase='outcome'] h1 {
  color: var(--secondary-text);
  font-size: 1.0625rem;
  font-weight: 600;
}

[data-phase='outcome'] #status {
  font-size: 1.5rem;
  font-weight: 700;
  line-height: 1.25;
}

/* On a short screen the state's details need the room. */
@media (max-height: 720px) {
  [data-phase='talking'] header > svg,
  [data-phase='outcome'] header > svg {
    display: none;
  }
}

#details h2 {
  font-size: 0.9375rem;
  font-weight: 600;
}

#details > * + .hint {
  margin-top: 12px;
}

[role='timer'] {
  margin-top: 0;
  color: var(--secondary-text);
  font-variant-numeric: tabular-nums;
}

.safety-code {
  padding-inline: 8px;
}

/* The emoji stay in one row at any text size, as on the owner's screen. Only their names wrap. */
.emoji {
  display: flex;
  justify-content: space-around;
  font-size: 36px;
}

.safety-code ol {
  display: flex;
  flex-wrap: wrap;
  row-gap: 4px;
  margin-bottom: 12px;
  padding: 0;
  list-style: none;
}

.safety-code li {
  flex: 1;
  max-width: 100%;
  padding: 0 2px;
  font-size: 0.75rem;
  line-height: 1.2;
  hyphens: auto;
}

.mute {
  width: 104px;
  height: 100%;
  margin-inline-end: 12px;
  padding: 6px 4px;
  color: var(--text);
  font-size: 0.8125rem;
  line-height: 1.15;
}

.mute svg {
  display: block;
  width: 26px;
  height: 26px;
  margin: 0 auto 4px;
}

.mute[aria-pressed='true'] {
  background: var(--text);
  color: var(--background);
}

#main-button {
  min-width: 0;
}

.hear,
.reply {
  margin-top: 16px;
  background: #1b62e8;
  color: #ffffff;
}

.hear svg {
  margin-inline-end: 8px;
}

.notes {
  margin-top: 16px;
}

.note {
  margin-top: 8px;
}

[aria-busy='true'] .note {
  color: var(--secondary-text);
  cursor: progress;
}

.card .title {
  margin-top: 0;
}

/* The square corner makes each a speech bubble, and not one more button. */
.reply {
  border-end-start-radius: 4px;
}

.sent-note {
  border-end-end-radius: 4px;
}

.reply .title {
  font-size: 1.625rem;
}

.sent-note h2 {
  color: var(--secondary-text);
}

.steps {
  padding-inline-start: 2.25em;
  text-align: start;
  text-wrap: wrap;
}

.steps li + li {
  margin-top: 8px;
}
