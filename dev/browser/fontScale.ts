import type { ForwardRefRenderFunction } from 'react';
import { StyleSheet, Text, TextInput, type TextProps } from 'react-native';

interface ForwardRefComponent {
  render: ForwardRefRenderFunction<unknown, TextProps>;
}

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  if (props.allowFontScaling === false) return props;
  // A maxFontSizeMultiplier of 0 means no limit.
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier || fontScale);
  // A nested text without a size of its own inherits the scaled one.
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style ?? {});
  const scaledStyle = {
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
  return { ...props, style: [props.style, scaledStyle] };
}

/**
 * Scales text as a phone's text-size setting does. Call it once, before the first render.
 * react-native-web has no font scale and passes neither `allowFontScaling` nor
 * `maxFontSizeMultiplier` to the DOM, so CSS cannot do this and the render functions are wrapped.
 */
export function installFontScale(fontScale: number): void {
  if (fontScale === 1) return;
  for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
    const { render } = component;
    component.render = (props, ref) => render(scaleTextProps(props, fontScale), ref);
  }
}
