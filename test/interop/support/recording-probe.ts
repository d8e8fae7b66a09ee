/**
 * Runs in the page: `mediaProbe.getLevelDb` for Firefox, which runs no AudioContext on a machine
 * without a sound device. It records the stream that the page plays, and analyzes that offline.
 */
export function installRecordingProbe() {
  const RECORDING_DURATION_MS = 300;
  const SAMPLE_RATE_HZ = 48_000;
  const FFT_SIZE = 4096;
  let player: HTMLMediaElement | undefined;

  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function () {
    this.addEventListener('playing', ({ target }) => (player = target));
    return play.call(this);
  };

  async function recordStream(stream: MediaStream) {
    const recorder = new MediaRecorder(stream);
    recorder.start();
    setTimeout(() => recorder.stop(), RECORDING_DURATION_MS);
    const { data } = await new Promise((resolve) => (recorder.ondataavailable = resolve));
    return data.arrayBuffer();
  }

  async function getLevelDb(frequencyHz: number) {
    if (!player?.srcObject || player.paused) return -Infinity;
    const context = new OfflineAudioContext(1, 2 * FFT_SIZE, SAMPLE_RATE_HZ);
    const buffer = await context.decodeAudioData(await recordStream(player.srcObject));
    const source = new AudioBufferSourceNode(context, { buffer });
    const analyser = new AnalyserNode(context, { fftSize: FFT_SIZE, smoothingTimeConstant: 0 });
    source.connect(analyser).connect(context.destination);
    source.start();
    await context.startRendering();

    const levelsDb = new Float32Array(analyser.frequencyBinCount);
    analyser.getFloatFrequencyData(levelsDb);
    return levelsDb[Math.round((frequencyHz * FFT_SIZE) / SAMPLE_RATE_HZ)];
  }

  window.mediaProbe = { getLevelDb };
}
