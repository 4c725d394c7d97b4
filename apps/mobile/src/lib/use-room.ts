import { useWindowDimensions } from 'react-native';

/** How much height there is for text: `tight` with very large text or a phone on its side, `small` on a small phone. */
export function useRoom(): 'tight' | 'small' | 'ample' {
  const { height, fontScale } = useWindowDimensions();
  const room = height / fontScale;
  if (room < 480) return 'tight';
  return room < 640 ? 'small' : 'ample';
}

/** True on the smallest phones, and on any phone with enlarged text. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < 350;
}
