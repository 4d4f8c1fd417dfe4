import { NavigationContext } from '@react-navigation/native';
import { Children, use, useEffect, useRef, type ReactNode } from 'react';
import { AccessibilityInfo, Text, type TextProps } from 'react-native';

/**
 * Read out when its words change, and an alert also when it appears. A phone's Text ignores
 * `aria-live`, and iOS has no live regions at all.
 */
export function LiveText(props: TextProps): ReactNode {
  const screen = use(NavigationContext);
  const words = Children.toArray(props.children)
    .filter((child) => typeof child !== 'object')
    .join('');
  const known = useRef(props.role === 'alert' ? '' : words);

  useEffect(() => {
    const isNews = words !== known.current && words !== '';
    known.current = words;
    if (isNews && (screen?.isFocused() ?? true))
      AccessibilityInfo.announceForAccessibilityWithOptions(words, { queue: true });
  }, [words, screen]);

  return <Text {...props} />;
}
