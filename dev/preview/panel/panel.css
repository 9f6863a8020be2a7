.workbench {
  display: flex;
  flex: 1;
  justify-content: center;
  gap: 40px;
  background: #e2e8f0;
  color: #0f172a;
  font:
    14px/1.4 Inter-Medium,
    sans-serif;

  .phone {
    flex: none;
    align-self: center;
    width: 390px;
    height: min(844px, 100% - 44px);
    border: 10px solid #0f172a;
    border-radius: 32px;
    background: #f8fafc;
  }

  aside {
    width: 430px;
    padding: 24px 4px;
    overflow-y: auto;
  }

  h1 {
    margin: 0;
    font: 22px Inter-ExtraBold;
  }

  h2 {
    margin: 22px 0 8px;
    font: 12px Inter-Bold;
    letter-spacing: 0.6px;
    text-transform: uppercase;
  }

  p {
    margin: 4px 0;
    color: #475569;
  }

  [role='alert'] {
    color: #be123c;
  }

  .controls,
  ul {
    display: flex;
    flex-wrap: wrap;
    gap: 8px;
  }

  ul {
    flex-direction: column;
    margin: 0;
    padding: 0;
    list-style: none;
  }

  button,
  label,
  input[type='text'],
  .card {
    flex-grow: 1;
    padding: 10px 12px;
    border: 1px solid #cbd5e1;
    border-radius: 12px;
    background: #fff;
    color: inherit;
    font: inherit;
  }

  button,
  label,
  [role='button'] {
    cursor: pointer;
  }

  button {
    font-family: Inter-Bold;
    text-align: start;
  }

  button::first-letter {
    text-transform: uppercase;
  }

  form button {
    flex-grow: 0;
  }

  button:hover,
  input[type='text']:focus {
    border-color: #4f46e5;
  }

  label:has(:checked) {
    background: #fef3c7;
  }

  small {
    display: block;
    color: #475569;
    font: 12px Inter-Medium;
  }

  .notification {
    width: 100%;
  }

  .card {
    white-space: pre-wrap;
    overflow-wrap: anywhere;
  }

  .pdf {
    display: block;
    width: 210mm;
    height: 200mm;
    border: 0;
    zoom: 0.48;
  }

  .printout {
    width: fit-content;
    min-width: 384px;
    padding: 24px;
    background: #fff;
    color: #000;
    zoom: 0.66;
  }

  /* The printer's font is 12 dots wide. */
  pre {
    min-height: 30px;
    margin: 0;
    font:
      20px/1.4 'Liberation Mono',
      Menlo,
      monospace;
  }

  .inverted {
    background: #000;
    color: #fff;
  }

  canvas {
    display: block;
    margin: auto;
  }
}
