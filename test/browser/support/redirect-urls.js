/** An init script. It replaces each URL of a WebSocket or an ICE server that is in `window.proxyUrls`. */
/* global window, RTCPeerConnection, WebSocket */
(() => {
  const redirectUrl = (url) => window.proxyUrls[url] ?? url;
  const redirectIceServers = (configuration) => ({
    ...configuration,
    iceServers: configuration.iceServers.map((server) => ({
      ...server,
      urls: server.urls.map(redirectUrl),
    })),
  });

  window.WebSocket = class extends WebSocket {
    constructor(url) {
      super(redirectUrl(url));
    }
  };
  window.RTCPeerConnection = class extends RTCPeerConnection {
    constructor(configuration) {
      super(redirectIceServers(configuration));
    }
    setConfiguration(configuration) {
      super.setConfiguration(redirectIceServers(configuration));
    }
  };
})();
