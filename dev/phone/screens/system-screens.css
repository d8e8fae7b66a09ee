/* The Lock Screen, the Home Screen, and the cards of notices and Live Activities. */
.system-screen {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  gap: 20px;
  padding: calc(var(--inset-top) + 28px) 14px calc(var(--inset-bottom) + 12px);
  overflow-y: auto;
  background:
    radial-gradient(120% 55% at 100% 100%, #a8485a, transparent),
    radial-gradient(130% 60% at 0% 65%, #35479c, transparent), linear-gradient(#0c1533, #1f1b47);
  color: #fff;
}

:where(.system-screen, .notice-banner, .share-sheet) :where(p, h1, button) {
  margin: 0;
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}

:is(.system-screen, .notice-banner, .share-sheet) button:enabled {
  cursor: pointer;
}

:is(.system-screen, .notice-banner, .share-sheet) button:is(:active, :disabled) {
  opacity: 0.45;
}

.screen-heading {
  text-align: center;
}

.screen-footer {
  margin: auto 32px 0;
  text-align: center;
}

.lock-date {
  font-size: 20px;
  font-weight: 500;
}

.lock-time {
  font-size: 92px;
  font-weight: 600;
  line-height: 1.05;
  letter-spacing: -3px;
}

.unlock-button {
  display: flex;
  flex: none;
  align-items: center;
  align-self: center;
  gap: 8px;
  height: 44px;
  padding: 0 22px;
  border-radius: 22px;
  background: #0006;
  font-weight: 600;
}

.app-launcher {
  display: grid;
  justify-items: center;
  align-self: start;
  gap: 6px;
  margin-left: 16px;
  font-size: 12px;
}

.app-icon {
  display: grid;
  flex: none;
  place-items: center;
  border-radius: 23%;
  background: #1b62e8;
  color: #fff;
}

.card-stack {
  display: grid;
  gap: 8px;
  margin-top: auto;
}

.card {
  display: grid;
  border-radius: 22px;
  background: light-dark(#f1f1f6, #2b2b35);
  color: var(--text);
}

.card-row {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 14px;
  text-align: start;
}

.card-text {
  display: grid;
  flex: 1;
  overflow-wrap: anywhere;
}

.card-footer {
  display: flex;
  align-items: center;
  justify-content: center;
  min-height: 46px;
  margin: 0 14px;
  border-top: 1px solid #8885;
  font-weight: 600;
}

.silent-mark {
  display: flex;
  align-items: center;
  align-self: start;
  gap: 4px;
  color: var(--secondary-text);
  font-size: 13px;
}

.live-activity {
  background: #0b0c12;
  color: #fff;
}

.live-activity-timer {
  font-size: 28px;
  font-weight: 600;
  font-variant-numeric: tabular-nums;
}

.live-activity-code {
  margin-left: auto;
  font-size: 22px;
  letter-spacing: 6px;
}

.notice-banner {
  position: absolute;
  inset: var(--inset-top) 10px auto;
  filter: drop-shadow(0 8px 20px #0004);
}
