/* The phone's hardware: a frame in a wide window, and the whole viewport in a narrow one. */
:root {
  --inset-top: 54px;
  --inset-bottom: 34px;
  --system-font: -apple-system, BlinkMacSystemFont, Inter, system-ui, sans-serif;
  --page: light-dark(#e9ebef, #17181b);
  --surface: light-dark(#fff, #26282d);
  --separator: light-dark(#dcdee3, #3a3d44);
  --text: light-dark(#111216, #f4f5f7);
  --secondary-text: light-dark(#555a64, #a9aeb8);
  --accent: light-dark(#0a5fd6, #6cb0ff);
  --green: #2fb457;
  --red: #f0403a;

  background: var(--page);
  color: var(--text);
  font: 15px/1.3 var(--system-font);
}

body {
  margin: 0;
}

.display {
  height: 100dvh;
  contain: paint;
  background: light-dark(#fff, #000);
}

.system-bars {
  position: absolute;
  inset: 0;
  display: grid;
  align-content: space-between;
  pointer-events: none;
}

/* React Native's StatusBar does nothing on the web, so the app's one dark screen is named here. */
.display:has(.system-screen, [data-testid='call-status']:not([aria-hidden='true'] *)) .system-bars {
  color: #fff;
}

.status-bar {
  display: grid;
  grid-template-columns: 1fr 1fr;
  column-gap: 120px;
  place-items: center;
  height: var(--inset-top);
  font-size: 16px;
  font-weight: 600;
}

.status-bar > span {
  display: flex;
  align-items: center;
  gap: 7px;
}

.dynamic-island,
.camera-cutout {
  position: absolute;
  top: calc(var(--inset-top) / 2);
  left: 50%;
  translate: -50% -50%;
  border-radius: 20px;
  background: #000;
}

.dynamic-island {
  width: 120px;
  height: 34px;
}

.camera-cutout {
  width: 22px;
  height: 22px;
}

.home-bar {
  width: 136px;
  height: 5px;
  margin: 0 auto 8px;
  border-radius: 3px;
  background: currentColor;
}

/* Delayed, so that it does not flash while a reloaded page waits for its own lock. */
.duplicate-tab-notice {
  margin: 45% 32px;
  font-size: 17px;
  text-align: center;
  animation: fade-in 0.2s 1s both;
}

@keyframes fade-in {
  from {
    opacity: 0;
  }
}

@media (min-width: 780px) {
  #root {
    display: grid;
    grid-template-columns: 390px 280px;
    place-content: center;
    align-items: center;
    gap: 56px;
    min-height: 100dvh;
  }

  .display {
    height: clamp(568px, 100dvh - 48px, 844px);
    margin-block: 24px;
    border-radius: 52px;
    box-shadow:
      0 0 0 10px #050506,
      0 0 0 13px #55585f,
      0 28px 64px 8px #0005;
  }
}
