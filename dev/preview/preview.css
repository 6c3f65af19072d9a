:root {
  --inset-top: 0px;
  --inset-bottom: 0px;
}

/* react-native-safe-area-context reads the insets from the padding of this hidden element. */
body > div[style*="safe-area-inset"] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

.preview {
  display: flex;
  flex: 1;
  justify-content: center;
  gap: 32px;
  min-width: 0;
  background: #cfd6d2;
  font:
    13px/1.4 Inter_400Regular,
    system-ui,
    sans-serif;
}

.phone {
  position: relative;
  display: flex;
  flex: 1;
  min-width: 0;
  overflow: hidden;
}

.phone * {
  scrollbar-width: none;
}

/* As on a phone: the left alignment of text mirrors, and a field has no focus ring. */
.phone :not(input, textarea, [data-testid="map-label"])[style*="text-align: left"] {
  text-align: start !important;
}

.phone :is(input, textarea) {
  outline: none;
}

.background-cover {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  background: #0e1412e6;
  color: #f1f6f3;
  font-size: 17px;
}

.status-bar,
.home-indicator,
.control-panel {
  display: none;
}

@media (min-width: 820px) {
  :root {
    --inset-top: 44px;
    --inset-bottom: 20px;
  }

  .preview {
    align-items: center;
  }

  .phone,
  .control-panel {
    flex: none;
    height: min(844px, 100vh - 24px);
  }

  .phone {
    width: 390px;
    border-radius: 40px;
  }

  .status-bar {
    position: absolute;
    inset: 0 28px auto;
    display: flex;
    align-items: center;
    justify-content: space-between;
    height: var(--inset-top);
    font:
      15px Inter_600SemiBold,
      system-ui,
      sans-serif;
    pointer-events: none;
  }

  .battery {
    width: 24px;
    height: 12px;
    padding: 1px;
    border: 1px solid currentColor;
    border-radius: 4px;
    background: linear-gradient(currentColor, currentColor) no-repeat content-box;
  }

  .home-indicator {
    position: absolute;
    inset: auto 130px 7px;
    display: block;
    height: 4px;
    border-radius: 2px;
    background: currentColor;
  }

  .control-panel {
    display: grid;
    align-content: start;
    gap: 10px;
    width: 340px;
    overflow-y: auto;
    color: #12201a;
  }
}
