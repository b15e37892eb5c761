@font-face {
  font-family: Literata-Regular;
  src: url('../assets/fonts/Literata-Regular.ttf');
}

@font-face {
  font-family: Literata-Italic;
  src: url('../assets/fonts/Literata-Italic.ttf');
}

@font-face {
  font-family: Literata-SemiBold;
  src: url('../assets/fonts/Literata-SemiBold.ttf');
}

@font-face {
  font-family: Figtree-Regular;
  src: url('../assets/fonts/Figtree-Regular.ttf');
}

@font-face {
  font-family: Figtree-SemiBold;
  src: url('../assets/fonts/Figtree-SemiBold.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('../assets/fonts/MaterialDesignIcons.ttf');
}
