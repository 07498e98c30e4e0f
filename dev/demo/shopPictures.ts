// The demo shop's goods, as SVG shapes on a square of 100 by 100.

const times = (count: number, shape: (index: number) => string) =>
  Array.from({ length: count }, (_, index) => shape(index)).join('');

const at = (x: number, y: number, shapes: string, scale = 1, turn = 0) =>
  `<g transform="translate(${x} ${y}) rotate(${turn}) scale(${scale})">${shapes}</g>`;

const around = (count: number, shapes: string) =>
  times(count, (index) => at(0, 0, shapes, 1, (index * 360) / count));

const fill = (path: string, paint: string, opacity = 1) =>
  `<path d="${path}" fill="${paint}" opacity="${opacity}"/>`;

const line = (path: string, paint: string, width = 1, opacity = 1) =>
  `<path d="${path}" fill="none" stroke="${paint}" stroke-width="${width}" opacity="${opacity}" stroke-linecap="round" stroke-linejoin="round"/>`;

const oval = (x: number, y: number, rx: number, ry: number, paint: string, opacity = 1) =>
  `<ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}" fill="${paint}" opacity="${opacity}"/>`;

/** Defines `url(#id)`: a colour lit from the upper left. */
const lit = (id: string, light: string, shade: string) =>
  `<radialGradient id="${id}" cx=".35" cy=".28" r=".85"><stop stop-color="${light}"/><stop offset="1" stop-color="${shade}"/></radialGradient>`;

const scene = (wall: string, table: string, ...shapes: string[]) =>
  [
    fill('M0 0h100v100H0z', wall),
    oval(50, 46, 37, 37, '#fff', 0.45),
    fill('M0 70h100v30H0z', table),
    oval(50, 82, 32, 4.5, '#3b2a1a', 0.13),
    ...shapes,
  ].join('');

const leaf =
  fill('M0 0C3-7 11-8 16-6C13 1 6 3 0 0z', '#43a047') + line('M1-.5Q8-3 13-5', '#2e7d32', 0.6);

const plate = oval(50, 76, 39, 10.5, '#d9dde8') + oval(50, 74.5, 39, 10.5, '#fff');

const apple =
  fill('M0-13C8-20 20-14 19 0C18 12 9 20 0 17C-9 20-18 12-19 0C-20-14-8-20 0-13z', 'url(#red)') +
  line('M0-12Q0-18 3-22', '#6d4c41', 1.6) +
  at(2, -18, leaf, 0.8) +
  line('M-13-3Q-13-9-8-11', '#fff', 2, 0.55);

const orange =
  oval(0, 0, 18, 17.5, 'url(#peel)') +
  times(7, (index) => oval(3 + (index % 3) * 4, 1 + index * 1.5, 0.45, 0.45, '#c75b00', 0.5)) +
  line('M-12-3Q-11-9-6-11', '#fff', 2, 0.5) +
  at(0, -16, leaf);

const halfOrange =
  oval(0, 0, 16, 16, '#f57c00') +
  oval(0, 0, 14.6, 14.6, '#fff6e0') +
  around(9, fill('M0-2L-3.6-12Q0-14 3.6-12z', '#ffa726') + line('M0-6v-4', '#ffd699', 0.7));

const choyLeaf =
  fill('M0-18C-15-22-17-42-9-50C-5-56 5-56 9-50C17-42 15-22 0-18z', 'url(#green)') +
  line('M0-20v-28M0-27l-7-7M0-27l7-7M0-36l-5-6M0-36l5-6', '#d7f0c0', 0.8) +
  fill('M-1.5-28C-3-16-9-12-7-3Q0 3 7-3C9-12 3-16 1.5-28z', 'url(#stalk)');

const egg = fill('M0-14C7-14 11-3 11 3A11 11 0 0 1-11 3C-11-3-7-14 0-14z', 'url(#shell)');

const riceEar =
  line('M0 10V-9', '#b8860b', 0.8) +
  times(4, (index) =>
    [-1, 1]
      .map((side) => at(side * 2.3, 4 - index * 3.7, oval(0, 0, 1.3, 2.6, '#e0a526'), 1, side * 38))
      .join(''),
  ) +
  oval(0, -10.5, 1.3, 2.5, '#e0a526');

const cell = (paint: string) => fill('M0-4L3.5-2v4L0 4L-3.5 2v-4z', paint);

const bubble = oval(0, 0, 5, 5, '#fff', 0.75) + line('M-3-.5A3 3 0 0 1-.5-3', '#b39ddb', 0.7);

const strawberry =
  fill('M0 8C-7 4-8-3-5-5Q0-8 5-5C8-3 7 4 0 8z', 'url(#red)') +
  times(6, (index) => oval(((index * 5) % 7) - 3, index * 1.2 - 2.5, 0.35, 0.6, '#ffe9a8')) +
  fill('M0-4L-5-6L-1.5-7L0-10L1.5-7L5-6z', '#43a047');

const rosette = (paint: string) =>
  oval(0, 0, 25, 25, paint) + around(14, oval(0, -24, 5.6, 5.6, paint));
const flat = (y: number, shapes: string) =>
  `<g transform="translate(50 ${y}) scale(1 .52)">${shapes}</g>`;

export const shopPictures = {
  apples: scene(
    '#ffe3e0',
    '#f9c9c2',
    lit('red', '#ff7a6b', '#c1121f'),
    at(33, 55, apple, 0.88, -12),
    at(68, 56, apple, 0.86, 10),
    at(50, 65, apple),
  ),
  oranges: scene(
    '#fff0d4',
    '#ffdca3',
    lit('peel', '#ffc04d', '#ef6c00'),
    at(60, 50, orange, 1, 12),
    at(35, 62, orange, 1.08, -35),
    at(66, 68, halfOrange),
  ),
  greens: scene(
    '#e3f5dc',
    '#c5e8bb',
    lit('green', '#66bb6a', '#1b6b2b'),
    lit('stalk', '#fff', '#cde8ae'),
    ...[-34, 34, -17, 17, 0].map((turn) =>
      at(50 + turn / 7, 81, choyLeaf, turn ? 1.1 : 1.02, turn),
    ),
  ),
  eggs: scene(
    '#e2f1f8',
    '#c3e0ee',
    lit('shell', '#ffedd6', '#dfa169'),
    lit('wicker', '#d39a55', '#96591f'),
    at(41, 42, egg, 1, -10),
    at(60, 43, egg, 1, 14),
    at(30, 54, egg, 1, -22),
    at(70, 54, egg, 1, 22),
    at(50, 54, egg),
    fill('M17 59h66C81 74 72 83 62 83H38C28 83 19 74 17 59z', 'url(#wicker)'),
    line('M21 67Q50 71 79 67M27 75Q50 79 73 75', '#7a4515', 0.8, 0.6),
    times(7, (index) =>
      line(`M${26 + index * 8} 61L${36.5 + index * 4.5} 82`, '#f1c78b', 0.9, 0.6),
    ),
    line('M17 59Q50 63 83 59', '#e3b06c', 4.5),
  ),
  milk: scene(
    '#d6e8ff',
    '#b4d2f7',
    lit('milk', '#fff', '#dfe7f3'),
    fill(
      'M35 21h14v7C49 34 56 37 56 45V78q0 5-5 5H33q-5 0-5-5V45C28 37 35 34 35 28z',
      'url(#milk)',
    ),
    line('M35.5 19h13', '#2f6fd6', 5.5),
    fill('M28 51h28v21H28z', '#3b82f6'),
    fill('M28 68q7-4 14 0t14 0v4H28z', '#7dd39a'),
    fill('M42 54c3 4 4.5 6 4.5 8a4.5 4.5 0 0 1-9 0c0-2 1.5-4 4.5-8z', '#fff'),
    line('M70 66L74 43l6-3', '#f87171', 1.8),
    fill('M60 53h20l-2.5 28q0 2-2 2h-11q-2 0-2-2z', '#fff', 0.55),
    fill('M61.7 59h16.6l-2 21.5H63.7z', 'url(#milk)'),
  ),
  rice: scene(
    '#f6ecd9',
    '#e8d5ae',
    lit('sack', '#e9c992', '#b98846'),
    lit('bowl', '#5b8def', '#1e40af'),
    fill(
      'M33 31L27 18q6 3 9 0q6 3 11 0q4 3 10 0L51 31C63 40 67 62 65 76q-1 6-7 6H26q-6 0-7-6C17 62 21 40 33 31z',
      'url(#sack)',
    ),
    line('M32 31q10 2 20 0M48 32q4 4 3 9M48 32q6 1 8 6', '#c62828', 1.8),
    oval(41, 58, 14.5, 14.5, '#fffaf0'),
    at(41, 59, riceEar, 0.95, 14),
    oval(70, 68, 13.5, 10, '#fff'),
    times(12, (index) =>
      at(
        62 + ((index * 7) % 17),
        62 + (index % 4) * 1.4,
        oval(0, 0, 1.2, 0.5, '#e4dccb'),
        1,
        index * 47,
      ),
    ),
    fill('M54 68h32C85 77 80 81 76 82v2.5H64V82C60 81 55 77 54 68z', 'url(#bowl)'),
    line('M58 72.5q3 3 6 0t6 0t6 0t6 0', '#fff', 0.8, 0.8),
  ),
  honey: scene(
    '#fff5c7',
    '#fbe38e',
    lit('amber', '#ffc933', '#d97706'),
    fill(
      'M33 32h28v4C68 39 70 44 70 51V73q0 10-10 10H34q-10 0-10-10V51C24 44 26 39 33 36z',
      'url(#amber)',
    ),
    fill(
      'M33 22h28q3 0 3 4l5 12q-6 1-9-2q-4 4-9 1q-4 3-8 0q-5 3-9-1q-3 3-9 2l5-12q0-4 3-4z',
      '#d64545',
    ),
    line('M29.5 29.5q17.5 3 35 0', '#fff1d0', 1.4),
    line('M29 50v20', '#fff', 2, 0.45),
    oval(47, 60, 13, 13, '#fffaf0'),
    at(47, 55.5, cell('#f59e0b')),
    at(43, 62.5, cell('#fbbf24')),
    at(51, 62.5, cell('#d97706')),
    at(
      76,
      76,
      line('M0 0V-38', '#a9682f', 2.2) +
        line('M-3-5h6M-4.5-1.5h9M-4.5 2h9M-3 5.5h6', '#c07f3f', 2.7),
      1,
      10,
    ),
  ),
  tea: scene(
    '#dcf3ea',
    '#b7e2d1',
    lit('glaze', '#6fcfb0', '#13795b'),
    line('M26 52C8 46 8 72 27 72', '#1c8a68', 3.6),
    fill('M58 58C66 58 65 47 74 45l2 2C70 53 73 68 60 73z', '#23946f'),
    oval(42, 63, 22, 19.5, 'url(#glaze)'),
    fill('M30 47Q42 35 54 47Q42 51 30 47z', '#13795b'),
    oval(42, 38.5, 3.2, 3.2, '#e0a526'),
    at(
      41,
      71,
      fill('M0 0C-9-2-10-9-9-13C-2-12 1-6 0 0C0-8 5-13 11-14C12-7 8-1 0 0z', '#e8fff4', 0.85),
    ),
    fill('M64 71h22C85 80 81 85 75 85S65 80 64 71z', '#fff'),
    oval(75, 71, 11, 2.8, '#f1f5f2'),
    oval(75, 71.3, 9.2, 1.9, '#b9cc5a'),
    line('M78 64c-3-3 3-5 0-9M83 65c-3-3 3-5 0-9', '#fff', 1.3),
  ),
  laundry: scene(
    '#ebe4ff',
    '#d3c7f8',
    lit('bottle', '#a78bfa', '#5b35c9'),
    fill('M36 17h12q2 0 2 2v10H34V19q0-2 2-2z', '#fbbf24'),
    line('M38 20v6M42 20v6M46 20v6', '#d99a0b', 0.8),
    fill(
      'M33 28h19C64 29 72 36 72 48V76q0 7-7 7H34q-7 0-7-7V46C27 38 33 35 33 28zM57 37q-2 0-1 3l4 11q2 3 4 1q2-1 2-5q-1-9-9-10z',
      'url(#bottle)',
    ),
    oval(46, 64, 14, 13, '#fff'),
    at(46, 64, around(6, oval(0, -5, 2.8, 4, '#c4b5fd')) + oval(0, 0, 2.6, 2.6, '#fbbf24')),
    at(79, 32, bubble, 1.3),
    at(68, 19, bubble, 0.7),
    at(18, 54, bubble),
    at(80, 74, bubble, 1.2),
  ),
  bread: scene(
    '#fdebd8',
    '#f1d0ab',
    lit('crust', '#f0b45f', '#9c5015'),
    line('M15 80h70', '#a9713c', 6),
    fill('M15 66C15 44 32 33 48 33S80 44 80 66q0 11-11 11H26q-11 0-11-11z', 'url(#crust)'),
    times(3, (index) =>
      at(29 + index * 13, 58 - (index % 2) * 2, fill('M0 0Q0-12 10-17Q7-6 0 0z', '#fde9c4')),
    ),
    fill('M54 73C53 60 61 53 70 53S87 60 86 73q0 6-6 6H60q-6 0-6-6z', '#b5681f'),
    fill('M56 72C55.5 61 62 55 70 55S84.5 61 84 72q0 5-5 5H61q-5 0-5-5z', '#fff1d6'),
    times(8, (index) => oval(62 + ((index * 7) % 17), 61 + index * 1.8, 1.3, 0.9, '#ebcf9d')),
  ),
  mooncake: scene(
    '#dfe3fb',
    '#bfc6f2',
    lit('baked', '#f7c66b', '#d1842a'),
    oval(74, 23, 10, 10, '#ffe38a'),
    line('M60 29h14M66 33h17', '#fff', 3),
    plate,
    times(8, (index) => flat(66 - index * 2, rosette(index < 2 ? '#b56b1f' : '#dc9c45'))),
    flat(
      50,
      rosette('#b8641a') +
        oval(0, 0, 24, 24, 'url(#baked)') +
        around(8, line('M0-7C-8-12-5-18 0-21C5-18 8-12 0-7M0-11v-5', '#a85a16', 1.4)) +
        oval(0, 0, 4.5, 4.5, '#a85a16'),
    ),
  ),
  cake: scene(
    '#ffe2ee',
    '#fbc3da',
    lit('red', '#ff7a6b', '#c1121f'),
    plate,
    ...['#f3c57c', '#fff', '#f78fb3', '#f3c57c'].map((layer, index) =>
      fill(`M23 45v${27 - index * 5.5}a27 8 0 0 0 54 0V45z`, layer),
    ),
    times(7, (index) => oval(27 + index * 7.67, 53.5 - (index - 3) ** 2 * 0.5, 4, 4.5, '#fff3f6')),
    oval(50, 45, 27, 8.5, '#fff'),
    at(50, 33, strawberry, 1.05),
    at(36, 38, strawberry, 0.95, -18),
    at(64, 38, strawberry, 0.95, 18),
    ...[44, 50, 56].map((x) => oval(x, x === 50 ? 48 : 46.5, 2.3, 2.2, '#4c4fa8')),
  ),
};
