/* Makes the browser preview resemble a phone. None of this reaches the app. */

html,
body,
#root {
  height: 100%;
  margin: 0;
}
html {
  background: #c9d4cc;
}
@media (prefers-color-scheme: dark) {
  html {
    background: #202d27;
  }
}

/* The transform confines fixed-position modals to the phone-sized column. */
body {
  max-width: 430px;
  margin: 0 auto;
  overflow: hidden;
  transform: translateX(0);
}
#root {
  display: flex;
}
* {
  scrollbar-width: none;
}

/* A text field's frame shows its focus, and a multiline field grows with its text. */
#root input,
#root textarea {
  outline: none;
}
textarea {
  field-sizing: content;
}

/* react-native-web draws a switch as a track, a thumb and a transparent checkbox. */
div:has(> input[role='switch']) {
  width: 48px !important;
  height: 30px !important;
}
div:has(> input[role='switch']) > div:first-child {
  top: 0;
  height: 100%;
  border-radius: 15px !important;
}
div:has(> input[role='switch']) > div:nth-child(2) {
  width: 24px !important;
  height: 24px !important;
  margin-top: 3px;
  margin-left: 3px !important;
  background: #fff !important;
}
div:has(> input[role='switch']:checked) > div:nth-child(2) {
  margin-left: -27px !important;
}
div:has(> input[role='switch']:not(:focus-visible)) > div:nth-child(2) {
  box-shadow: none !important;
}
