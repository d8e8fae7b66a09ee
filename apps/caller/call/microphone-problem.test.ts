import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { classifyMicrophoneError, selectUnblockSteps } from './microphone-problem.ts';

describe('classifyMicrophoneError', () => {
  it.each([
    ['NotAllowedError', 'Permission denied', 'blocked'],
    ['NotAllowedError', 'The request is not allowed by the user agent', 'blocked'],
    ['NotAllowedError', 'Permission denied by system', 'blocked-by-system'],
    ['NotAllowedError', 'Permission dismissed', 'unanswered'],
    ['NotFoundError', 'Requested device not found', 'missing'],
    ['NotReadableError', 'Could not start audio source', 'in-use'],
    ['AbortError', 'Starting audio failed', 'in-use'],
  ])('classifies %s "%s" as %s', (name, message, expected) => {
    expect(classifyMicrophoneError(new DOMException(message, name))).toBe(expected);
  });

  it('classifies any rejection that is not an Error as blocked', () => {
    fc.assert(fc.property(fc.anything(), (value) => classifyMicrophoneError(value) === 'blocked'));
  });
});

describe('selectUnblockSteps', () => {
  const IPHONE = 'Mozilla/5.0 (iPhone; CPU iPhone OS 18_5 like Mac OS X) AppleWebKit/605.1.15';
  const MAC = 'Mozilla/5.0 (Macintosh; Intel Mac OS X 10_15_7) AppleWebKit/605.1.15';
  const CHROME = 'AppleWebKit/537.36 (KHTML, like Gecko) Chrome/140.0.0.0 Safari/537.36';

  it.each([
    ['Safari on an iPhone', 'iosSafari', `${IPHONE} Version/18.5 Mobile/15E148 Safari/604.1`, 5],
    ['Safari on an iPad', 'iosSafari', `${MAC} Version/18.5 Safari/605.1.15`, 5],
    ['Safari on a Mac', 'macSafari', `${MAC} Version/18.5 Safari/605.1.15`, 0],
    ['Chrome on an iPhone', 'system', `${IPHONE} CriOS/140.0 Mobile/15E148 Safari/604.1`, 5],
    ['Chrome on Android', 'android', `Mozilla/5.0 (Linux; Android 10; K) ${CHROME}`, 5],
    ['Chrome on a Mac', 'desktop', `Mozilla/5.0 (Macintosh; Intel Mac OS X 10_15_7) ${CHROME}`, 0],
    ['Edge on a touch laptop', 'desktop', `Mozilla/5.0 (Windows NT 10.0) ${CHROME} Edg/140.0`, 10],
    ['Firefox on Android', 'firefox', 'Mozilla/5.0 (Android 15; Mobile) Gecko Firefox/142.0', 5],
    ['an Android WebView', 'inApp', `Mozilla/5.0 (Linux; Android 15; Pixel 9; wv) ${CHROME}`, 5],
    ['an unnamed iOS web view', 'inApp', `${IPHONE} Mobile/15E148`, 5],
    ['Instagram on an iPhone', 'inApp', `${IPHONE} Mobile/15E148 Instagram 390.0 Safari/604.1`, 5],
  ])('gives %s the %s steps', (_, expected, userAgent, maxTouchPoints) => {
    expect(selectUnblockSteps({ userAgent, maxTouchPoints })).toBe(expected);
  });
});
