import {darkTheme, lightTheme} from '.';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;

function parseChannel(color: string, index: number): number {
  return parseInt(color.slice(1 + index * 2, 3 + index * 2) || 'FF', 16) / 255;
}

/** Returns the WCAG relative luminance of `color` composited over the opaque `backdrop`. */
function getLuminance(color: string, backdrop = color): number {
  const alpha = parseChannel(color, 3);
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const value = parseChannel(color, index) * alpha + parseChannel(backdrop, index) * (1 - alpha);
    return sum + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function getMinContrast(color: string, backgroundLuminances: number[]): number {
  const foreground = getLuminance(color) + 0.05;
  const ratios = backgroundLuminances.map(luminance => foreground / (luminance + 0.05));
  return Math.min(...ratios.map(ratio => Math.max(ratio, 1 / ratio)));
}

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('%s theme', (_name, {colors, tones, gradients}) => {
  const pageColors = [...gradients.background.map(stop => stop.color), colors.backgroundGlow];
  const containers = [
    ...pageColors.map(color => getLuminance(colors.card, color)),
    getLuminance(colors.surface),
    getLuminance(colors.inputFill),
  ];
  const backgrounds = [
    ...containers,
    ...gradients.background.map(stop => getLuminance(stop.color)),
    getLuminance(colors.accentTint),
  ];

  test.each(['heading', 'text', 'textSecondary', 'placeholder', 'accent'] as const)(
    '%s text is legible on every background',
    colorName => {
      expect(getMinContrast(colors[colorName], backgrounds)).toBeGreaterThan(MIN_TEXT_CONTRAST);
    },
  );

  test.each(Object.entries(tones))('%s text is legible on and off its own fill', (_tone, tone) => {
    const fills = [...backgrounds, getLuminance(tone.background)];
    expect(getMinContrast(tone.foreground, fills)).toBeGreaterThan(MIN_TEXT_CONTRAST);
  });

  test('button labels are legible on filled buttons', () => {
    const fills = [getLuminance(colors.primary), getLuminance(colors.destructive)];
    expect(getMinContrast(colors.onPrimary, fills)).toBeGreaterThan(MIN_TEXT_CONTRAST);
  });

  test('summary card text is legible across its gradient', () => {
    const fills = gradients.summary.map(stop => getLuminance(stop.color));
    expect(getMinContrast(colors.onSummary, fills)).toBeGreaterThan(MIN_TEXT_CONTRAST);
  });

  test('input borders are distinguishable from their container', () => {
    expect(getMinContrast(colors.border, containers)).toBeGreaterThan(MIN_CONTROL_CONTRAST);
  });
});
