import { colord } from 'colord';
import type { ReactNode } from 'react';

import type { ControlProps } from './controlProps';
import { ControlSlider } from './ControlSlider';
import { getLevelTarget } from '../../../lib/home/targetState';
import { formatPercentage } from '../../../lib/text';

const HUE_COLORS = ['#FF5C5C', '#FFE95C', '#5CE86B', '#5CE8F0', '#5C6BFF', '#F05CF0', '#FF5C5C'] as const;
const WHITE_COLORS = ['#BFDCFF', '#FFEBC8', '#FFA53D'] as const;
const UNSATURATED_COLOR = '#E4E2DE';

/** One name per 30° of hue. */
const HUE_NAMES = [
  'Red',
  'Orange',
  'Yellow',
  'Lime',
  'Green',
  'Mint',
  'Turquoise',
  'Sky blue',
  'Blue',
  'Violet',
  'Magenta',
  'Pink',
] as const;

function formatHue(hue: number): string {
  return HUE_NAMES[Math.round(hue / 30)] ?? HUE_NAMES[0];
}

function formatLevel(level: number): string {
  return formatPercentage(level / 100);
}

function formatKelvin(mireds: number): string {
  return `${Math.round(10_000 / mireds) * 100} K`;
}

/** The sliders of a light, fan or blind. */
export function LevelControls({ accessory, state, onChange }: ControlProps): ReactNode {
  const { type, ranges } = accessory;
  const levelProps = {
    range: ranges.level,
    value: state.isOn === false ? 0 : state.level,
    formatValue: formatLevel,
  };
  const setLevel = (level: number): void => onChange(getLevelTarget(accessory, level));

  // A motor gets one target, when the finger lifts.
  if (type === 'blind') return <ControlSlider label="Position" {...levelProps} onCommit={setLevel} />;
  return (
    <>
      <ControlSlider
        label={type === 'light' ? 'Brightness' : 'Fan speed'}
        {...levelProps}
        onChange={setLevel}
      />
      <ControlSlider
        label="White temperature"
        range={ranges.colorTemperature}
        value={state.colorTemperature}
        formatValue={formatKelvin}
        trackColors={WHITE_COLORS}
        onChange={(colorTemperature) => onChange({ isOn: true, colorTemperature })}
      />
      <ControlSlider
        label="Colour"
        range={ranges.hue}
        value={state.hue}
        formatValue={formatHue}
        trackColors={HUE_COLORS}
        // A hue has no effect at zero saturation.
        onChange={(hue) => onChange({ isOn: true, hue, saturation: state.saturation || 100 })}
      />
      <ControlSlider
        label="Colour strength"
        range={ranges.saturation}
        value={state.saturation}
        formatValue={formatLevel}
        trackColors={[UNSATURATED_COLOR, colord({ h: state.hue ?? 0, s: 90, l: 60 }).toHex()]}
        onChange={(saturation) => onChange({ isOn: true, saturation })}
      />
    </>
  );
}
