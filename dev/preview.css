@font-face {
  font-family: Manrope-Medium;
  src: url('../src/assets/fonts/Manrope-Medium.ttf');
}
@font-face {
  font-family: Manrope-SemiBold;
  src: url('../src/assets/fonts/Manrope-SemiBold.ttf');
}
@font-face {
  font-family: Manrope-Bold;
  src: url('../src/assets/fonts/Manrope-Bold.ttf');
}
@font-face {
  font-family: Manrope-ExtraBold;
  src: url('../src/assets/fonts/Manrope-ExtraBold.ttf');
}
@font-face {
  font-family: Ionicons;
  src: url('../node_modules/@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
#root {
  display: flex;
  flex-direction: column;
}
#root * {
  scrollbar-width: none;
}
#root input {
  outline: none;
}

/* The dialogs that stand in for the phone's own pickers and share sheet. */
dialog {
  width: 300px;
  max-width: 80vw;
  padding: 20px;
  border: 0;
  border-radius: 12px;
  font:
    15px system-ui,
    sans-serif;
}
dialog::backdrop {
  background: #0008;
}
dialog h2 {
  margin: 0;
  font-size: 17px;
}
dialog form {
  display: grid;
  gap: 10px;
}
dialog :is(button, input) {
  min-height: 40px;
  max-width: 100%;
  font: inherit;
}
dialog a {
  overflow-wrap: anywhere;
}

/* react-native-web ignores thumbColor while a switch is on. */
#root div:has(> [role='switch']) > :nth-child(2) {
  background: #fff !important;
  box-shadow: 0 1px 3px #0008 !important;
}
