import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

extend([a11yPlugin]);

function blendColors(backdrop, layer) {
  const [bottom, top] = [colord(backdrop).toRgb(), colord(layer).toRgb()];
  const blendChannel = (channel) => bottom[channel] * (1 - top.a) + top[channel] * top.a;
  return { r: blendChannel('r'), g: blendChannel('g'), b: blendChannel('b') };
}

/** Returns the WCAG contrast ratio of `textColor` over `layers`, listed from an opaque bottom layer upwards. */
export function getContrastRatio(textColor, layers) {
  return colord(textColor).contrast(layers.reduce(blendColors));
}
