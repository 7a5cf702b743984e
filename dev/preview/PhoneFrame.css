.phone {
  --inset-top: 0px;
  --inset-bottom: 0px;
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  /* Unlike hidden, clip also prevents a focused element from scrolling the frame. */
  overflow: clip;
  background: var(--background);
}

.phone[data-framed='true'] {
  --inset-top: 47px;
  --inset-bottom: 34px;
  flex: none;
  width: 390px;
  height: 844px;
  min-height: 568px;
  max-height: 100%;
  border-radius: 44px;
  box-shadow:
    0 0 0 6px #000000,
    0 24px 60px #0f172a40;
}

.phone * {
  scrollbar-width: none;
}

/* White in difference mode contrasts with both of the app's themes. */
.status-bar,
.home-indicator {
  position: absolute;
  color: white;
  mix-blend-mode: difference;
  pointer-events: none;
}

.status-bar {
  inset: 14px 28px auto 36px;
  display: flex;
  align-items: center;
  gap: 5px;
}

.status-bar time {
  flex: 1;
  font-family: var(--font-semibold);
}

.home-indicator {
  inset: auto 128px 8px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}
