export const PALETTES = {
  ember: { ground: '#7A2712', accent: '#F2A444', ink: '#FFF3DF' },
  sand: { ground: '#F0DDB4', accent: '#B8571F', ink: '#3B2210' },
  night: { ground: '#141C38', accent: '#E3C071', ink: '#F5EFDF' },
  wine: { ground: '#551529', accent: '#E8AE83', ink: '#FCEFE6' },
  forest: { ground: '#153B32', accent: '#D9C36A', ink: '#F4F1DE' },
  sea: { ground: '#D9E8E6', accent: '#1D5C78', ink: '#12303F' },
  rose: { ground: '#F5DDD6', accent: '#A8405A', ink: '#47202B' },
};

const times = (count: number, draw: (index: number) => string) =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');

/** A shape that hides what is behind it, tinted with the accent. */
const layer = (path: string, tint: number) =>
  `<path d="${path}" fill="currentColor"/><path d="${path}" opacity="${tint}"/>`;

/** SVG for a square from -130 to 130. The fill is the accent, and `currentColor` the ground. */
export const MOTIFS = {
  dunes:
    '<circle cx="30" cy="-35" r="52"/><circle cx="-58" cy="-72" r="11"/>' +
    layer('M-130 10Q-70-35 0 5T130-10V130H-130Z', 0.3) +
    layer('M-130 60Q-40 55 20 25T130 45V130H-130Z', 0.6) +
    layer('M-130 50Q-60 45 0 80T130 85V130H-130Z', 0.9),
  waves:
    '<circle cy="-30" r="55"/>' +
    times(5, row =>
      layer(
        `M${-160 - row * 20} ${row * 25}${'q20 22 40 0'.repeat(10)}V130H-160Z`,
        0.2 + row * 0.18,
      ),
    ),
  sunburst:
    '<circle r="36"/>' +
    times(
      24,
      ray =>
        `<path d="M0-46L6-72L0-${
          ray % 2 ? 100 : 122
        }L-6-72Z" transform="rotate(${ray * 15})"/>`,
    ),
  sprig:
    '<path d="M-1.5-60H1.5V130H-1.5ZM0-55Q-22-85 0-115Q22-85 0-55Z"/>' +
    times(
      10,
      leaf =>
        `<path d="M0 0Q14-42 62-40Q46 2 0 0Z" opacity="${
          leaf % 3 ? 1 : 0.6
        }" transform="translate(0 ${leaf * 15 - 35}) scale(${
          leaf % 2 ? 1 : -1
        } 1)"/>`,
    ),
  moon:
    '<path d="M10-100A48 48 0 1 0 52-32A42 42 0 0 1 10-100Z"/>' +
    times(
      14,
      star =>
        `<circle cx="${((star * 83) % 230) - 115}" cy="${
          ((star * 47) % 120) - 105
        }" r="1.6"/>`,
    ) +
    times(7, house =>
      layer(
        `M${house * 38 - 133} 130V${45 + ((house * 29) % 40)}l19-22 19 22V130Z`,
        house % 2 ? 0.75 : 0.45,
      ),
    ),
  windmill:
    layer('M-36 110L-26-10L0-42L26-10L36 110Z', 0.5) +
    layer('M-130 110Q0 70 130 110V130H-130Z', 0.9) +
    times(
      4,
      sail =>
        `<path d="M-2 0V-88H22V-22H2V0Z" transform="translate(0 -18) rotate(${
          35 + sail * 90
        })"/>`,
    ),
};

export type Artwork = [
  motif: keyof typeof MOTIFS,
  palette: keyof typeof PALETTES,
];
