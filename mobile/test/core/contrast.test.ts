import { darkColors, lightColors, type Colors } from '@/theme/colors';
import { getContrastRatio } from '@/theme/liveries';

const WCAG_AA_RATIO = 4.5;

function listTextAndBackgroundPairs(colors: Colors): [string, string][] {
  const texts = [colors.text, colors.secondaryText, colors.brand, colors.realtime, colors.danger];
  const surfaces = [colors.background, colors.card, colors.field, colors.tint];
  return [
    ...texts.flatMap((text) => surfaces.map((surface): [string, string] => [text, surface])),
    ...Object.values(colors.mode).map((mode): [string, string] => [colors.onMode, mode]),
    [colors.onBand, colors.band],
    [colors.onBandSecondary, colors.band],
    [colors.onBrand, colors.brand],
    [colors.onCallToAction, colors.callToAction],
    [colors.danger, colors.dangerTint],
    [colors.warning, colors.warningTint],
  ];
}

test.each([
  ['light', lightColors],
  ['dark', darkColors],
])('text in the %s theme meets WCAG AA', (_name, colors) => {
  const failingPairs = listTextAndBackgroundPairs(colors).filter(
    ([text, background]) => getContrastRatio(text, background) < WCAG_AA_RATIO,
  );

  expect(failingPairs).toEqual([]);
});
