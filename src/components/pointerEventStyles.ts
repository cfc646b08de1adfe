import { StyleSheet } from 'react-native';

/** `box-none` has no Tailwind class: the view ignores touches while its children receive them. */
export const pointerEventStyles = StyleSheet.create({
  boxNone: { pointerEvents: 'box-none' },
});
