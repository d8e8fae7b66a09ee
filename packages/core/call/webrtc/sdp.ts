/**
 * Reduces descriptions and candidates to one Opus stream through a relay. Both directions pass
 * through here: outgoing, so that no address leaves the device; incoming, because the other side
 * is a stranger.
 */

// No RED and no transport-cc: with congestion control, data use doubles at 5% packet loss.
// Wideband, because at this bit rate fullband Opus leaves most packets without error correction.
const OPUS_PARAMETERS =
  'minptime=10;useinbandfec=1;usedtx=1;maxaveragebitrate=26000;maxplaybackrate=16000';
const PACKET_DURATION_MS = 40;

// Header extensions are left out on purpose: one of them sends the audio level unencrypted.
const RETAINED_LINE =
  /^([vost]=|a=(group|msid-semantic|msid|mid|ssrc|ice-ufrag|ice-pwd|ice-options|fingerprint|setup):|a=(sendrecv|rtcp-mux|rtcp-rsize)$)/;
const OPUS_RTPMAP = /^a=rtpmap:(\d{1,3}) opus\/48000\/2\r?$/im;
const RELAY_CANDIDATE = /^candidate:[\w+/]+ \d+ \w+ \d+ [\da-f.:]+ \d+ typ relay(?= |$)/i;
const UFRAG_EXTENSION = / ufrag [\w+/]+/;

/** Returns `candidate` without its related address and network details, or null if not a relay's. */
export function sanitizeCandidate(candidate: string): string | null {
  const relayFields = RELAY_CANDIDATE.exec(candidate)?.[0];
  if (!relayFields) return null;
  return `${relayFields} raddr 0.0.0.0 rport 0${UFRAG_EXTENSION.exec(candidate)?.[0] ?? ''}`;
}

function sanitizeLine(line: string, payloadType: string): string[] {
  if (line.startsWith('m='))
    return [`m=audio 9 UDP/TLS/RTP/SAVPF ${payloadType}`, 'c=IN IP4 0.0.0.0'];
  if (line.startsWith('a=candidate:')) {
    const candidate = sanitizeCandidate(line.slice('a='.length));
    if (!candidate) throw new Error('sdp has a candidate whose type is not relay');
    return [`a=${candidate}`];
  }
  return RETAINED_LINE.test(line) ? [line] : [];
}

/** Throws unless `sdp` has exactly one media section, with Opus audio and only relay candidates. */
export function sanitizeDescription(sdp: string): string {
  const lines = sdp.split(/[\r\n]+/);
  const mediaLines = lines.filter((line) => line.startsWith('m='));
  if (mediaLines.length !== 1 || !mediaLines[0]?.startsWith('m=audio ')) {
    throw new Error(`sdp has ${mediaLines.length} media sections, expected one audio section`);
  }
  const payloadType = OPUS_RTPMAP.exec(sdp)?.[1];
  if (!payloadType) throw new Error('sdp has no Opus payload type');

  return [
    ...lines.flatMap((line) => sanitizeLine(line, payloadType)),
    `a=rtpmap:${payloadType} opus/48000/2`,
    `a=fmtp:${payloadType} ${OPUS_PARAMETERS}`,
    `a=ptime:${PACKET_DURATION_MS}`,
    '',
  ].join('\r\n');
}
