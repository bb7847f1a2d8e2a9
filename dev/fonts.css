@font-face {
  font-family: 'IBMPlexSansArabic-Regular';
  src: url('../assets/fonts/IBMPlexSansArabic-Regular.ttf');
}

@font-face {
  font-family: 'IBMPlexSansArabic-SemiBold';
  src: url('../assets/fonts/IBMPlexSansArabic-SemiBold.ttf');
}

@font-face {
  font-family: 'JetBrainsMono-Regular';
  src: url('../assets/fonts/JetBrainsMono-Regular.ttf');
}

@font-face {
  font-family: 'JetBrainsMono-SemiBold';
  src: url('../assets/fonts/JetBrainsMono-SemiBold.ttf');
}

@font-face {
  font-family: 'NotoKufiArabic-Bold';
  src: url('../assets/fonts/NotoKufiArabic-Bold.ttf');
}

@font-face {
  font-family: 'NotoSansBengali-Regular';
  src: url('../assets/fonts/NotoSansBengali-Regular.ttf');
}

@font-face {
  font-family: 'NotoSansBengali-SemiBold';
  src: url('../assets/fonts/NotoSansBengali-SemiBold.ttf');
}

@font-face {
  font-family: 'PressStart2P-Regular';
  src: url('../assets/fonts/PressStart2P-Regular.ttf');
}

@font-face {
  font-family: 'ScheherazadeNew-Regular';
  src: url('../assets/fonts/ScheherazadeNew-Regular.ttf');
}

@font-face {
  font-family: 'pixelart-icons-font';
  src: url('../assets/fonts/pixelart-icons-font.ttf');
}
