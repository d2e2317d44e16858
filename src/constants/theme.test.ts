import { FIELDS } from '../schemas/question';
import { COLOR_SCHEMES } from './theme';

const TEXT_COLORS = [
  'text',
  'textSubdued',
  'textHint',
  'primaryText',
  'success',
  'warning',
  'error',
  ...FIELDS,
];
const BACKGROUNDS = [
  'background',
  'surface',
  'surfaceRaised',
  'primaryBackground',
  'successBackground',
  'warningBackground',
  'errorBackground',
];

function calculateLuminance(color) {
  const [red, green, blue] = color
    .match(/\w\w/g)
    .map((hex) => parseInt(hex, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...colors) {
  const luminances = colors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each(['dark', 'light'])('every text colour of the %s theme reaches 4.5:1', (scheme) => {
  const colors = COLOR_SCHEMES[scheme];
  const pairs = [
    ['onPrimary', 'primary'],
    ...TEXT_COLORS.flatMap((text) => BACKGROUNDS.map((background) => [text, background])),
  ];
  expect(
    pairs.filter(([text, background]) => calculateContrast(colors[text], colors[background]) < 4.5),
  ).toEqual([]);
});
