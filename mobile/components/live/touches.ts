import { StyleSheet } from 'react-native'

/** Layers over the picture let gestures through. On the web, `box-none` needs a style sheet. */
export const touches = StyleSheet.create({
  ignore: { pointerEvents: 'none' },
  childrenOnly: { pointerEvents: 'box-none' },
})
