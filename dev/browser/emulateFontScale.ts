import type { ReactNode } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

interface ForwardRefComponent {
  render: (props: TextProps, ref: unknown) => ReactNode;
}

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  if (props.allowFontScaling === false || fontSize === undefined) return props;
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier ?? Infinity);
  return {
    ...props,
    style: [props.style, { fontSize: fontSize * scale, lineHeight: lineHeight && lineHeight * scale }],
  };
}

/** react-native-web ignores the text size setting. This applies `fontScale` by a phone's rules. */
export function emulateFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get;
  Dimensions.get = (name) => Object.assign(getDimensions(name), { fontScale });
  Dimensions.addEventListener('change', ({ window }) => Object.assign(window, { fontScale }));

  for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
    const { render } = component;
    component.render = (props, ref) => render(scaleTextProps(props, fontScale), ref);
  }
}
