.system-screen.call-screen {
  justify-content: space-between;
  padding-top: calc(var(--inset-top) + 48px);
  padding-bottom: calc(var(--inset-bottom) + 40px);
  background: linear-gradient(#3b4358, #232737 55%, #181a24);
}

.call-status {
  color: #d3d7e2;
  font-size: 18px;
  font-variant-numeric: tabular-nums;
}

.call-label {
  margin-top: 6px;
  font-size: 36px;
  font-weight: 600;
  overflow-wrap: anywhere;
}

.call-label > span {
  display: block;
  margin-block: 12px;
  letter-spacing: 8px;
}

.call-buttons {
  display: flex;
  justify-content: space-around;
}

.call-button-circle {
  display: grid;
  place-items: center;
  width: 76px;
  height: 76px;
  margin-bottom: 8px;
  border-radius: 50%;
  background: #ffffff2e;
}

[aria-pressed='true'] > .call-button-circle {
  background: #fff;
  color: #111;
}

.accept-call > .call-button-circle {
  background: var(--green);
}

.end-call > .call-button-circle {
  background: var(--red);
  rotate: 135deg;
}

:is(.accept-call, .end-call) path {
  fill: currentColor;
  stroke: none;
}
