/** The page's HTML documents in one language. The server fills in `{{name}}` and `{{preset}}`. */
import escapeHtml from 'escape-html';
import cldr from '../languages/cldr/emoji-names.json' with { type: 'json' };
import { LANGUAGES, PHRASES_BY_LANGUAGE, type Language } from '../languages/languages.ts';
import type { Message } from '../languages/phrases.ts';
import type { ShellConfig } from '../shell/config.ts';

const PRODUCT_NAME = 'Temporary Call Link';

const PHONE_PATH =
  'M5 3h3l2 5-2.5 2a13 13 0 0 0 6.5 6.5l2-2.5 5 2v3a2 2 0 0 1-2 2A17 17 0 0 1 3 5a2 2 0 0 1 2-2';
const CIRCLE_PATH = 'M3 12a9 9 0 0 0 18 0 9 9 0 0 0-18 0';
const ICON_PATHS = {
  phone: PHONE_PATH,
  phoneOff: `${PHONE_PATH}M21 3 3 21`,
  alert: `${CIRCLE_PATH}M12 8v4m0 4v0`,
  globe: `${CIRCLE_PATH}h18M12 3a12 12 0 0 0 0 18 12 12 0 0 0 0-18`,
};
type IconName = keyof typeof ICON_PATHS;

export interface DocumentOptions {
  language: Language;
  shellScript: string;
  shellStyles: string;
  callCodeUrl: string;
}

export type Documents = Record<
  'link' | 'inactive' | 'service-down' | 'too-many-loads' | 'not-found' | 'home',
  string
>;

function renderIcon(name: IconName): string {
  return `<svg viewBox="0 0 24 24" aria-hidden="true"><path d="${ICON_PATHS[name]}"/></svg>`;
}

function renderHint(text: string): string {
  return `<p class="hint">${escapeHtml(text)}</p>`;
}

/** Plain links, so that the picker works without JavaScript and stores nothing. */
function renderLanguagePicker(currentLanguage: Language): string {
  const { name, document } = PHRASES_BY_LANGUAGE[currentLanguage];
  const links = LANGUAGES.map((language) => {
    const current = language === currentLanguage ? ' aria-current="true"' : '';
    const label = escapeHtml(PHRASES_BY_LANGUAGE[language].name);
    return `<a href="?lang=${language}" lang="${language}"${current}>${label}</a>`;
  });
  return [
    '<details>',
    `<summary class="hint" aria-label="${escapeHtml(`${document.language}: ${name}`)}">`,
    `${renderIcon('globe')} ${escapeHtml(name)}`,
    '</summary>',
    `<nav>${links.join('')}</nav>`,
    '</details>',
  ].join('');
}

/** The head never holds the link's name, which would reach link previews and browser history. */
function renderDocument(options: DocumentOptions, head: string[], main: string[]): string {
  const { direction, document } = PHRASES_BY_LANGUAGE[options.language];
  return [
    '<!DOCTYPE html>',
    `<html lang="${options.language}" dir="${direction}"><head>`,
    '<meta name="viewport" content="width=device-width, initial-scale=1">',
    `<title>${escapeHtml(document.title)}</title>`,
    // An empty icon spares the request for /favicon.ico.
    '<link rel="icon" href="data:,">',
    ...head,
    `<style>${options.shellStyles}</style>`,
    '</head><body>',
    `<main>${main.join('')}</main>`,
    `<footer>${renderLanguagePicker(options.language)}</footer>`,
    '</body></html>',
  ].join('');
}

function renderUnsupportedSection(language: Language): string {
  const { document } = PHRASES_BY_LANGUAGE[language];
  return [
    '<div id="unsupported">',
    `<p class="title">${escapeHtml(document.cannotCall)}</p>`,
    `<div id="cannot-encrypt">${renderHint(document.cannotEncrypt)}</div>`,
    `<div id="no-microphone-api">${renderHint(document.noMicrophoneApi)}</div>`,
    `<noscript>${renderHint(document.noJavaScript)}</noscript>`,
    '<div class="card">',
    `<h2>${escapeHtml(document.openInBrowser.title)}</h2>`,
    renderHint(document.openInBrowser.hint),
    '</div>',
    '<div id="copy-link" hidden>',
    `<button id="copy-button">${escapeHtml(document.copyLink)}</button>`,
    '<p class="hint" id="copy-status" aria-live="polite"></p>',
    '<p class="hint" id="link-address" dir="ltr"></p>',
    '</div>',
    '</div>',
  ].join('');
}

function renderLinkDocument(options: DocumentOptions): string {
  const { language, callCodeUrl } = options;
  const { document, shell, call } = PHRASES_BY_LANGUAGE[language];
  // The call's phrases are inline, because a second download needs a second HTTP/1.1 connection.
  const phrases = { ...shell, ...call, emojiNames: cldr.names[language] };
  const config: Omit<ShellConfig, 'preset'> = { callCodeUrl, phrases };
  const configJson = JSON.stringify({ ...config, preset: '{{preset}}' }).replaceAll('<', '\\u003c');

  const head = [
    // This request leaves while the rest of the document is still arriving.
    `<link rel="modulepreload" href="${callCodeUrl}">`,
    `<script type="application/json" id="config">${configJson}</script>`,
    `<script>${options.shellScript}</script>`,
  ];
  return renderDocument(options, head, [
    '<header>',
    renderIcon('phone'),
    '<h1 dir="auto" translate="no">{{name}}</h1>',
    '<p id="status" role="status" tabindex="-1"></p>',
    '</header>',
    '<div id="details"></div>',
    renderUnsupportedSection(language),
    '<div class="controls">',
    '<div id="side-controls"></div>',
    '<button id="main-button" hidden></button>',
    '</div>',
    renderHint(document.promise),
  ]);
}

function renderNotice(
  options: DocumentOptions,
  icon: IconName,
  message: Message,
  control = '',
): string {
  const main = [
    '<header>',
    renderIcon(icon),
    `<h1 class="title">${escapeHtml(message.title)}</h1>`,
    renderHint(message.hint),
    '</header>',
    `<div class="controls">${control}</div>`,
  ];
  return renderDocument(options, [], main);
}

export function renderDocuments(options: DocumentOptions): Documents {
  const { document, call } = PHRASES_BY_LANGUAGE[options.language];
  const reloadLink = `<a class="button" href="">${escapeHtml(call.tryAgain)}</a>`;
  return {
    link: renderLinkDocument(options),
    inactive: renderNotice(options, 'phoneOff', call.inactive),
    'service-down': renderNotice(options, 'alert', document.serviceDown, reloadLink),
    'too-many-loads': renderNotice(options, 'alert', document.tooManyLoads, reloadLink),
    'not-found': renderNotice(options, 'alert', document.notFound),
    home: renderNotice(options, 'phone', { title: PRODUCT_NAME, hint: document.homeHint }),
  };
}
