import { GLOW_COLORS, LANE_COLORS, THEMES, TONES } from './colors';

function parseColor(color: string, alpha = 1) {
  if (color.startsWith('#')) {
    return [...[1, 3, 5].map((offset) => parseInt(color.slice(offset, offset + 2), 16)), alpha];
  }
  return color.slice('rgba('.length, -1).split(',').map(Number);
}

function blendColors(bottom: number[], top: number[]) {
  return [...[0, 1, 2].map((channel) => top[channel] * top[3] + bottom[channel] * (1 - top[3])), 1];
}

function getLuminance(color: number[]) {
  const [red, green, blue] = color
    .map((value) => value / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Returns the WCAG contrast ratio. */
function getContrast(text: string, background: number[]) {
  const luminances = [
    getLuminance(blendColors(background, parseColor(text))),
    getLuminance(background),
  ];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_COLORS = [
  'textPrimary',
  'textSecondary',
  'textMuted',
  'accentText',
  'success',
  'warning',
  'danger',
  'personalRecord',
] as const;

describe.each(Object.entries(THEMES))(
  'the %s theme',
  (_name, { colors, lineColors, glowOpacity }) => {
    const background = parseColor(colors.background);
    const baseColors = [
      background,
      parseColor(colors.surface),
      ...Object.values(GLOW_COLORS).map((glow) =>
        blendColors(background, parseColor(glow, 0.2 * glowOpacity)),
      ),
    ];
    const backgrounds = [
      ...baseColors,
      ...baseColors.map((baseColor) => blendColors(baseColor, parseColor(colors.cardFill))),
      parseColor(colors.surfaceRaised),
    ];

    it.each(TEXT_COLORS)('has a contrast of 4.5 for %s on every surface', (colorName) => {
      expect(
        Math.min(...backgrounds.map((surface) => getContrast(colors[colorName], surface))),
      ).toBeGreaterThanOrEqual(4.5);
    });

    it.each(Object.entries(TONES))(
      'has a contrast of 4.5 in a %s badge',
      (_tone, { text, fill }) => {
        expect(getContrast(colors[text], parseColor(colors[fill]))).toBeGreaterThanOrEqual(4.5);
      },
    );

    it('has a contrast of 4.5 on a destructive button', () => {
      expect(getContrast(colors.onAccent, parseColor(colors.dangerSolid))).toBeGreaterThanOrEqual(
        4.5,
      );
    });

    it('has a contrast of 3 for large text on the accent', () => {
      expect(getContrast(colors.onAccent, parseColor(colors.accent))).toBeGreaterThanOrEqual(3);
    });

    it('has a contrast of 4.5 in every lane badge', () => {
      expect(
        Math.min(...LANE_COLORS.map((lane) => getContrast(colors.onLane, parseColor(lane)))),
      ).toBeGreaterThanOrEqual(4.5);
    });

    it('has a contrast of 3 for every chart line', () => {
      expect(
        Math.min(...lineColors.map((line) => getContrast(line, parseColor(colors.surface)))),
      ).toBeGreaterThanOrEqual(3);
    });
  },
);
