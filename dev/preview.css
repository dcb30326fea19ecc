@font-face {
  font-family: Bitter-Bold;
  src: url('../src/assets/fonts/Bitter-Bold.ttf');
}
@font-face {
  font-family: IBMPlexSans-Regular;
  src: url('../src/assets/fonts/IBMPlexSans-Regular.ttf');
}
@font-face {
  font-family: IBMPlexSans-SemiBold;
  src: url('../src/assets/fonts/IBMPlexSans-SemiBold.ttf');
}
@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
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
}

/* A field draws its own focus border, as it does on a device. */
input,
textarea {
  outline: none;
}

#splash {
  position: fixed;
  inset: 0;
  background: #f4efe6 url('../src/assets/icon/mark.svg') center / 120px
    no-repeat;
}

@media (prefers-color-scheme: dark) {
  #splash {
    background-color: #191613;
    background-image: url('../src/assets/icon/mark-dark.svg');
  }
}

/* A native list does not anchor its scroll position to a row. */
div {
  overflow-anchor: none;
}
