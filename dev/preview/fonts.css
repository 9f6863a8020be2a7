/* The fonts that the Android and iOS projects bundle, under the same names. */
@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}
@font-face {
  font-family: Inter-Medium;
  src: url('@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf');
}
@font-face {
  font-family: Inter-ExtraBold;
  src: url('@expo-google-fonts/inter/800ExtraBold/Inter_800ExtraBold.ttf');
}
@font-face {
  font-family: NotoSansArabic-Medium;
  src: url('@expo-google-fonts/noto-sans-arabic/500Medium/NotoSansArabic_500Medium.ttf');
}
@font-face {
  font-family: NotoSansArabic-Bold;
  src: url('@expo-google-fonts/noto-sans-arabic/700Bold/NotoSansArabic_700Bold.ttf');
}
@font-face {
  font-family: NotoSansArabic-ExtraBold;
  src: url('@expo-google-fonts/noto-sans-arabic/800ExtraBold/NotoSansArabic_800ExtraBold.ttf');
}
@font-face {
  font-family: NotoSansDevanagari-Medium;
  src: url('@expo-google-fonts/noto-sans-devanagari/500Medium/NotoSansDevanagari_500Medium.ttf');
}
@font-face {
  font-family: NotoSansDevanagari-Bold;
  src: url('@expo-google-fonts/noto-sans-devanagari/700Bold/NotoSansDevanagari_700Bold.ttf');
}
@font-face {
  font-family: NotoSansDevanagari-ExtraBold;
  src: url('@expo-google-fonts/noto-sans-devanagari/800ExtraBold/NotoSansDevanagari_800ExtraBold.ttf');
}

/* A phone draws a script that a face lacks with a system font. The preview's computer may have none installed. */
@font-face {
  font-family: Inter-Medium;
  src: url('@expo-google-fonts/noto-sans-arabic/500Medium/NotoSansArabic_500Medium.ttf');
  unicode-range: U+0600-06FF, U+0750-077F, U+FB50-FDFF, U+FE70-FEFC;
}
@font-face {
  font-family: Inter-Bold;
  src: url('@expo-google-fonts/noto-sans-arabic/700Bold/NotoSansArabic_700Bold.ttf');
  unicode-range: U+0600-06FF, U+0750-077F, U+FB50-FDFF, U+FE70-FEFC;
}
@font-face {
  font-family: Inter-ExtraBold;
  src: url('@expo-google-fonts/noto-sans-arabic/800ExtraBold/NotoSansArabic_800ExtraBold.ttf');
  unicode-range: U+0600-06FF, U+0750-077F, U+FB50-FDFF, U+FE70-FEFC;
}
@font-face {
  font-family: Inter-Medium;
  src: url('@expo-google-fonts/noto-sans-devanagari/500Medium/NotoSansDevanagari_500Medium.ttf');
  unicode-range: U+0900-097F;
}
@font-face {
  font-family: Inter-Bold;
  src: url('@expo-google-fonts/noto-sans-devanagari/700Bold/NotoSansDevanagari_700Bold.ttf');
  unicode-range: U+0900-097F;
}
@font-face {
  font-family: Inter-ExtraBold;
  src: url('@expo-google-fonts/noto-sans-devanagari/800ExtraBold/NotoSansDevanagari_800ExtraBold.ttf');
  unicode-range: U+0900-097F;
}
@font-face {
  font-family: NotoSansArabic-Medium;
  src: url('@expo-google-fonts/noto-sans-devanagari/500Medium/NotoSansDevanagari_500Medium.ttf');
  unicode-range: U+0900-097F;
}
@font-face {
  font-family: NotoSansArabic-Bold;
  src: url('@expo-google-fonts/noto-sans-devanagari/700Bold/NotoSansDevanagari_700Bold.ttf');
  unicode-range: U+0900-097F;
}
@font-face {
  font-family: NotoSansArabic-ExtraBold;
  src: url('@expo-google-fonts/noto-sans-devanagari/800ExtraBold/NotoSansDevanagari_800ExtraBold.ttf');
  unicode-range: U+0900-097F;
}
@font-face {
  font-family: NotoSansDevanagari-Medium;
  src: url('@expo-google-fonts/noto-sans-arabic/500Medium/NotoSansArabic_500Medium.ttf');
  unicode-range: U+0600-06FF, U+0750-077F, U+FB50-FDFF, U+FE70-FEFC;
}
@font-face {
  font-family: NotoSansDevanagari-Bold;
  src: url('@expo-google-fonts/noto-sans-arabic/700Bold/NotoSansArabic_700Bold.ttf');
  unicode-range: U+0600-06FF, U+0750-077F, U+FB50-FDFF, U+FE70-FEFC;
}
@font-face {
  font-family: NotoSansDevanagari-ExtraBold;
  src: url('@expo-google-fonts/noto-sans-arabic/800ExtraBold/NotoSansArabic_800ExtraBold.ttf');
  unicode-range: U+0600-06FF, U+0750-077F, U+FB50-FDFF, U+FE70-FEFC;
}
