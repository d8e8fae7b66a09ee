/** The body of an authenticated signal. It is parsed without joi, which the caller page omits. */
import type { SessionDescription } from './platform.ts';
import { sanitizeCandidate, sanitizeDescription } from './sdp.ts';

export type PeerSignal = SessionDescription | { type: 'candidate'; candidate: string };

/** Returns the sanitized signal. Throws if `body` is malformed or fails the rules of `sdp.ts`. */
export function parsePeerSignal(body: string): PeerSignal {
  const { type, sdp, candidate } = JSON.parse(body) as Record<string, unknown>;
  if ((type === 'offer' || type === 'answer') && typeof sdp === 'string') {
    return { type, sdp: sanitizeDescription(sdp) };
  }
  if (type === 'candidate' && typeof candidate === 'string') {
    const relayCandidate = sanitizeCandidate(candidate);
    if (relayCandidate) return { type, candidate: relayCandidate };
  }
  throw new Error('body is not an offer, an answer or a relay candidate');
}
