@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
  overscroll-behavior: none;
}

#root {
  display: flex;
}

/* Focusing a field in a sheet that is still sliding would scroll the sheet's hidden frame. */
#root div[style*='overflow: hidden'] {
  overflow: clip !important;
}

/* A covered screen keeps its layout: a list that measures itself as empty loses its place. */
#root div[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
}

/* The same for an older browser, which has to restyle the whole screen for it. */
@supports not (content-visibility: hidden) {
  #root div[aria-hidden='true'][style*='display: none'] {
    visibility: hidden;
  }
}
