@media (min-width: 600px) {
  html {
    display: grid;
    grid-template-rows: 100%;
    place-items: center;
    overflow: hidden;
    background: #cbd5e1;
  }

  body {
    width: 390px;
    max-height: 844px;
    border-radius: 20px;
    box-shadow: 0 12px 40px rgb(15 23 42 / 35%);
    /* Confines modals, which have position: fixed, to the phone frame. */
    contain: paint;
  }
}

/* The browser's own image drag would cancel a pan gesture. */
img {
  -webkit-user-drag: none;
}

/* A phone draws no focus ring. The box around a text field shows the focus. */
input,
textarea {
  outline: 0;
}

.system-dialog {
  width: 270px;
  padding: 0;
  border: 0;
  border-radius: 14px;
  outline: 0;
  background: #f2f2f7;
  color: #000;
  font:
    13px/1.35 -apple-system,
    'Segoe UI',
    Roboto,
    Helvetica,
    Arial,
    sans-serif;
  text-align: center;
  overflow-wrap: anywhere;
}

.system-dialog::backdrop {
  background: rgb(0 0 0 / 40%);
}

.system-dialog section {
  display: grid;
  gap: 6px;
  padding: 20px 16px;
  white-space: pre-line;
}

.system-dialog h2 {
  margin: 0;
  font-size: 17px;
  font-weight: 600;
}

.system-dialog input {
  padding: 10px;
  border: 1px solid #8e8e93;
  border-radius: 8px;
  font: inherit;
  font-size: 17px;
}

.system-dialog footer {
  display: flex;
  flex-wrap: wrap-reverse;
  gap: 1px;
  padding-top: 1px;
  background: #c6c6c8;
}

.system-dialog button {
  flex: 1 1 40%;
  min-width: fit-content;
  min-height: 44px;
  padding: 0 8px;
  border: 0;
  outline: 0;
  background: #f2f2f7;
  color: #0060df;
  font: inherit;
  font-size: 17px;
  cursor: pointer;
}

.system-dialog button:active,
.system-dialog button:focus-visible {
  background: #e5e5ea;
}

.system-dialog button[type='submit'] {
  font-weight: 600;
}

.system-dialog button[data-destructive='true'] {
  color: #c80014;
}
