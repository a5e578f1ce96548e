import { dark, light } from './palette';

// WCAG 2's relative luminance and contrast ratio.
function luminance(hex: string): number {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5]
    .map((start) => parseInt(hex.slice(start, start + 2), 16) / 255)
    .map((share) => (share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(first: string, second: string): number {
  const levels = [luminance(first) + 0.05, luminance(second) + 0.05];
  return Math.max(...levels) / Math.min(...levels);
}

test.each(Object.entries({ light, dark }))('all %s text reads at 4.5:1', (_, { colors, tones }) => {
  const allTones = Object.values(tones);
  const grounds = [
    colors.background,
    colors.canvas,
    colors.surface,
    colors.fill,
    ...allTones.map((tone) => tone.soft),
  ];
  const inks = [colors.ink, colors.muted, ...allTones.map((tone) => tone.onSoft)];
  const pairs = [
    ...inks.flatMap((ink) => grounds.map((ground) => [ink, ground] as const)),
    ...allTones.map((tone) => [tone.onSolid, tone.solid] as const),
    [colors.onInk, colors.ink] as const,
    [colors.onNightMuted, colors.nightRaised] as const,
  ];
  expect(pairs.filter(([ink, ground]) => contrast(ink, ground) < 4.5)).toEqual([]);
});
