import { dayColours, palettes } from './theme';

function luminance(hex: string) {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5]
    .map(start => parseInt(hex.slice(start, start + 2), 16) / 255)
    .map(part =>
      part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function tooFaint([ink = '', ground = '']: string[]) {
  const [darker = 0, lighter = 0] = [luminance(ink), luminance(ground)].sort();
  return (lighter + 0.05) / (darker + 0.05) < 4.5;
}

const TONES = ['accent', 'success', 'warning', 'danger'];

it.each(Object.entries(palettes))(
  'keeps text at a contrast of 4.5 in %s',
  (_, colours) => {
    const grounds = [
      'ground',
      'card',
      'sunken',
      ...TONES.map(tone => `${tone}Soft`),
    ];
    const pairs = [
      ...['text', 'muted', ...TONES].flatMap(ink =>
        grounds.map(ground => [ink, ground]),
      ),
      ['onAccent', 'accent'],
      ['onAccent', 'danger'],
    ];
    expect(
      pairs.filter(pair =>
        tooFaint(pair.map(name => colours[name as keyof typeof colours])),
      ),
    ).toEqual([]);
  },
);

it('keeps the clock readable on every colour of the day', () => {
  expect(
    Object.values(dayColours).filter(({ ink, deep }) => tooFaint([ink, deep])),
  ).toEqual([]);
});
