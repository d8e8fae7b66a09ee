/* Below the display in a narrow window, and beside the phone in a wide one. */
.control-panel {
  display: grid;
  gap: 14px;
  padding: 20px 16px;
}

.control-panel header {
  display: grid;
  gap: 2px;
  padding: 0 14px;
  overflow-wrap: anywhere;
}

.control-panel strong {
  font-size: 18px;
}

.control-panel :is(legend, [data-connected]) {
  color: var(--secondary-text);
  font-size: 13px;
}

.control-panel [data-connected]::before {
  content: '';
  display: inline-block;
  width: 8px;
  height: 8px;
  margin-right: 6px;
  border-radius: 50%;
  background: var(--red);
}

.control-panel [data-connected='true']::before {
  background: var(--green);
}

.control-panel fieldset {
  margin: 0;
  padding: 0;
  border: 0;
  border-radius: 12px;
}

.control-panel fieldset:focus:not(:active) {
  outline: 2px solid var(--accent);
  outline-offset: 4px;
}

.control-panel legend {
  padding: 0 14px 5px;
}

.control-panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 44px;
  padding: 0 14px;
  background: var(--surface);
  cursor: pointer;
}

.control-panel label + label {
  border-top: 1px solid var(--separator);
}

.control-panel label:first-of-type {
  border-radius: 12px 12px 0 0;
}

.control-panel label:last-of-type {
  border-radius: 0 0 12px 12px;
}

.control-panel input {
  width: 42px;
  height: 26px;
  margin: 0;
  border-radius: 13px;
  appearance: none;
  background: radial-gradient(circle, #fff 10.5px, transparent 11.5px) left / 26px no-repeat;
  background-color: light-dark(#b4b8c0, #565a63);
  cursor: inherit;
  transition: background 0.15s;
}

.control-panel input:checked {
  background-color: var(--green);
  background-position: right;
}

@media (min-width: 780px) {
  .control-panel {
    padding: 0;
  }

  .control-panel label {
    min-height: 38px;
  }
}
