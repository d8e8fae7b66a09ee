/* What a phone's system supplies to an app: its insets, its font, its switch and its picker. */
.app-window > div {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  isolation: isolate;
}

/* A page cannot set env(safe-area-inset-*), so this overrides the paddings that refer to them. */
[style*='safe-area-inset-top'] {
  padding-top: var(--inset-top) !important;
  padding-bottom: var(--inset-bottom) !important;
}

.app-window * {
  font-family: var(--system-font) !important;
  scrollbar-width: none;
}

/* On a phone only the caret shows the focus. */
.app-window :is(input:not([role='switch']), textarea) {
  outline: none;
}

.app-window div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;

  /* The track. */
  > div:nth-child(1) {
    height: 100%;
    border-radius: 16px !important;
  }

  /* The thumb. */
  > div:nth-child(2) {
    left: 2px;
    width: 27px !important;
    height: 27px !important;
    margin: auto 0 !important;
    background: #fff !important;
  }

  &:has(> input:checked) > div:nth-child(2) {
    left: 22px;
  }
}

.time-picker {
  min-height: 44px;
  padding: 0 10px;
  border: 0;
  border-radius: 8px;
  background: light-dark(#7676801f, #7676803d);
  color: var(--text);
  font-size: 17px;
}

.time-picker:disabled {
  opacity: 0.5;
}
