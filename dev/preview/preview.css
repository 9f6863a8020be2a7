@import './fonts.css';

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

/* The app draws its own focus ring around a field. */
input,
textarea {
  outline: none;
}

/* A phone mirrors text alignment in a right-to-left layout; a browser does not. */
[dir='rtl'] div[style*='text-align: left'] {
  text-align: right !important;
}

[dir='rtl'] div[style*='text-align: right'] {
  text-align: left !important;
}
