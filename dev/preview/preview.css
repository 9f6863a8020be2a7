@import './fonts.css';
@import './panel/panel.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
}

#root {
  display: flex;
  overflow: hidden;
}

/* A modal is transparent and fills the screen. */
dialog[open] {
  display: flex;
  flex-direction: column;
  width: 100%;
  max-width: none;
  height: 100%;
  max-height: none;
  padding: 0;
  overflow: clip;
  border: 0;
  outline: none;
  background: none;
}

dialog::backdrop {
  background: none;
}

/* The app draws its own focus ring around a field. */
input,
textarea {
  outline: none;
}

input {
  text-overflow: ellipsis;
}

/* A phone mirrors text alignment in a right-to-left layout; a browser does not. */
[dir='ltr'],
[style*='direction: ltr'] {
  --start-side: left;
  --end-side: right;
}

[dir='rtl'],
[style*='direction: rtl'] {
  --start-side: right;
  --end-side: left;
}

:not(input, textarea)[style*='text-align: left'] {
  text-align: var(--start-side) !important;
}

:not(input, textarea)[style*='text-align: right'] {
  text-align: var(--end-side) !important;
}

/* On a phone, SVG text anchors do not follow the layout direction. */
svg {
  direction: ltr;
}
