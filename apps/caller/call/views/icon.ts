/** The line icons of the call's controls, as paths on a 24 by 24 grid. */

const SVG_NAMESPACE = 'http://www.w3.org/2000/svg';
const MICROPHONE_PATH = 'M9 6a3 3 0 0 1 6 0v5a3 3 0 0 1-6 0zM5.5 11a6.5 6.5 0 0 0 13 0M12 18v3';

const ICON_PATHS = {
  microphone: MICROPHONE_PATH,
  microphoneOff: `${MICROPHONE_PATH}M4 3l16 18`,
  speaker: 'M3 9v6h4l5 4V5L7 9zM16 9a4 4 0 0 1 0 6M19 6a8 8 0 0 1 0 12',
};

export function createIcon(name: keyof typeof ICON_PATHS): SVGElement {
  const path = document.createElementNS(SVG_NAMESPACE, 'path');
  path.setAttribute('d', ICON_PATHS[name]);
  const icon = document.createElementNS(SVG_NAMESPACE, 'svg');
  icon.setAttribute('viewBox', '0 0 24 24');
  icon.setAttribute('aria-hidden', 'true');
  icon.append(path);
  return icon;
}
