/**
 * An init script, run in the page before its own code. It replaces the microphone's sound with a
 * tone, measures all audio that the page plays, and records the page's use of WebRTC.
 * `window.microphoneToneHz` sets the tone. The results are on `window.mediaProbe`.
 */
/* global window, navigator, setInterval, AnalyserNode, AudioContext, AudioDestinationNode, AudioNode,
   GainNode, HTMLMediaElement, OscillatorNode, RTCPeerConnection */
(() => {
  const FFT_SIZE = 4096;
  const SAMPLE_INTERVAL_MS = 50;
  const BAND_WIDTH_HZ = 50;
  const MAX_FREQUENCY_HZ = 4000;
  const TONE_GAIN = 0.5;

  const toBandIndex = (frequencyHz) => Math.round(frequencyHz / BAND_WIDTH_HZ);
  const createSpectrum = () => new Array(toBandIndex(MAX_FREQUENCY_HZ) + 1).fill(-Infinity);

  /** One entry for each media element and each AudioContext that the page plays through. */
  const outputs = new Map();
  const microphoneTracks = [];
  let peakSpectrumDb = createSpectrum();
  let probeContext;

  function getProbeContext() {
    probeContext ??= new AudioContext();
    return probeContext;
  }

  function createToneStream() {
    const context = getProbeContext();
    const oscillator = new OscillatorNode(context, { frequency: window.microphoneToneHz });
    const destination = context.createMediaStreamDestination();
    oscillator.connect(new GainNode(context, { gain: TONE_GAIN })).connect(destination);
    oscillator.start();
    return destination.stream;
  }

  function measureSpectrumDb() {
    const spectrumDb = createSpectrum();
    const binLevelsDb = new Float32Array(FFT_SIZE / 2);
    for (const { analyser, isAudible } of outputs.values()) {
      if (!isAudible()) continue;
      analyser.getFloatFrequencyData(binLevelsDb);
      const binWidthHz = analyser.context.sampleRate / FFT_SIZE;
      for (let binIndex = 0; binIndex * binWidthHz <= MAX_FREQUENCY_HZ; binIndex += 1) {
        const bandIndex = toBandIndex(binIndex * binWidthHz);
        spectrumDb[bandIndex] = Math.max(spectrumDb[bandIndex], binLevelsDb[binIndex]);
      }
    }
    peakSpectrumDb = peakSpectrumDb.map((peakDb, index) => Math.max(peakDb, spectrumDb[index]));
    return spectrumDb;
  }

  function readLevelDb(spectrumDb, frequencyHz) {
    return frequencyHz === undefined
      ? Math.max(...spectrumDb)
      : spectrumDb[toBandIndex(frequencyHz)];
  }

  const probe = {
    getUserMediaCallCount: 0,
    peerConnections: [],
    localCandidates: [],
    remoteCandidates: [],
    createToneStream,
    countOpenMicrophones: () =>
      microphoneTracks.filter((track) => track.readyState === 'live').length,
    getLevelDb: (frequencyHz) => readLevelDb(measureSpectrumDb(), frequencyHz),
    getPeakLevelDb: (frequencyHz) => readLevelDb(peakSpectrumDb, frequencyHz),
    resetPeakLevels: () => {
      peakSpectrumDb = createSpectrum();
    },
  };

  function createAnalyser(context) {
    return new AnalyserNode(context, { fftSize: FFT_SIZE, smoothingTimeConstant: 0 });
  }

  function replaceMicrophoneSound() {
    const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = async (constraints) => {
      probe.getUserMediaCallCount += 1;
      // The browser still decides on the permission.
      const deviceStream = await getUserMedia(constraints);
      for (const track of deviceStream.getTracks()) track.stop();
      const toneStream = createToneStream();
      microphoneTracks.push(...toneStream.getTracks());
      return toneStream;
    };
  }

  function observeMediaElements() {
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      const stream = this.srcObject;
      if (stream) {
        const source = getProbeContext().createMediaStreamSource(stream);
        const analyser = source.connect(createAnalyser(getProbeContext()));
        const isAudible = () =>
          this.srcObject === stream && !this.paused && !this.muted && this.volume > 0;
        // `source` is stored so that it is not garbage-collected.
        outputs.set(this, { source, analyser, isAudible });
      }
      return play.call(this);
    };
  }

  function observeAudioContexts() {
    const { connect } = AudioNode.prototype;
    AudioNode.prototype.connect = function (destination, ...indices) {
      if (destination instanceof AudioDestinationNode) {
        const { context } = destination;
        if (!outputs.has(context)) {
          const isAudible = () => context.state === 'running';
          outputs.set(context, { analyser: createAnalyser(context), isAudible });
        }
        connect.call(this, outputs.get(context).analyser);
      }
      return connect.call(this, destination, ...indices);
    };
  }

  function observePeerConnections() {
    window.RTCPeerConnection = class extends RTCPeerConnection {
      constructor(configuration) {
        super(configuration);
        probe.peerConnections.push(this);
        this.addEventListener('icecandidate', ({ candidate }) => {
          if (candidate?.candidate) probe.localCandidates.push(candidate.candidate);
        });
      }

      addIceCandidate(candidate) {
        probe.remoteCandidates.push(candidate.candidate);
        return super.addIceCandidate(candidate);
      }
    };
  }

  // A test may have removed either API, and `about:blank` has no `mediaDevices`.
  if (navigator.mediaDevices) replaceMicrophoneSound();
  if (window.RTCPeerConnection) observePeerConnections();
  observeMediaElements();
  observeAudioContexts();
  setInterval(measureSpectrumDb, SAMPLE_INTERVAL_MS);
  window.mediaProbe = probe;
})();
