@import './fonts.css';
@import './panel/panel.css';

html,
body,
#app {
  height: 100%;
  margin: 0;
  overflow: clip;
}

#app {
  display: flex;
}

/* What follows makes the browser behave as a phone does. */
* {
  overflow-anchor: none;
  /* Disables Chromium's swipe-to-navigate gesture on horizontal drags. */
  touch-action: pan-y;
  scrollbar-width: none;
  -webkit-tap-highlight-color: transparent;
}

body {
  user-select: none;
}

textarea {
  field-sizing: content;
}
