import {describe, expect, it} from 'vitest';

import {colors, darkColors, labelColors, type Palette} from './tokens';

/** As WCAG 2 defines it. */
function luminance(hex: string) {
  const [red, green, blue] = [1, 3, 5]
    .map(at => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map(part =>
      part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function contrast(text: string, ground: string) {
  const pair = [luminance(text), luminance(ground)];
  return (Math.max(...pair) + 0.05) / (Math.min(...pair) + 0.05);
}

function weakPairs(texts: string[], grounds: string[]) {
  return texts.flatMap(text =>
    grounds
      .filter(ground => contrast(text, ground) < 4.5)
      .map(ground => `${text} on ${ground}`),
  );
}

function uses(palette: Palette) {
  const {brand, owed, paid, overdue, summary, shade} = palette;
  const {ink, muted, inverse, page, card, border} = palette;
  const statuses = [brand, owed, paid, overdue];
  return [
    {
      use: 'text on pages, cards and tints',
      texts: [
        ink,
        muted,
        palette.installment,
        ...statuses.map(status => status.DEFAULT),
      ],
      grounds: [
        page,
        card,
        shade.DEFAULT,
        shade.faint,
        ...statuses.map(status => status.tint),
      ],
    },
    {
      use: 'a pressed row or button',
      texts: [ink, muted, brand.DEFAULT, overdue.DEFAULT],
      grounds: [border],
    },
    {use: 'a placeholder', texts: [palette.placeholder], grounds: [card]},
    {
      use: 'a filled button',
      texts: [inverse],
      grounds: [
        brand.DEFAULT,
        brand.pressed,
        overdue.DEFAULT,
        overdue.pressed,
        ink,
      ],
    },
    {
      use: 'the summary card and the snackbar',
      texts: [
        summary.ink,
        summary.caption,
        summary.link,
        summary.owed,
        summary.paid,
        summary.overdue,
      ],
      grounds: [summary.DEFAULT, summary.tile],
    },
    {
      use: 'the photo viewer',
      texts: [summary.ink, summary.caption],
      grounds: [palette.scrim],
    },
    {
      use: 'an avatar',
      texts: [summary.ink],
      grounds: Object.values(labelColors),
    },
  ];
}

it('draws the line where WCAG does', () => {
  expect(weakPairs(['#767676', '#777777'], ['#FFFFFF'])).toEqual([
    '#777777 on #FFFFFF',
  ]);
});

describe.each([
  ['light', colors],
  ['dark', darkColors],
])('the %s palette', (_, palette) => {
  it.each(uses(palette))('keeps $use at 4.5:1', ({texts, grounds}) => {
    expect(weakPairs(texts, grounds)).toEqual([]);
  });
});
