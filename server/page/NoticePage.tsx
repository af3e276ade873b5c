/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { COVER_COLORS } from '../../contract/palette';
import { usePage } from './context';
import { Document } from './Document';
import type { NoticeName } from './words/en';

const SPINES = [
  { x: 30, width: 28, height: 104, cloth: COVER_COLORS[2], lean: 0 },
  { x: 61, width: 34, height: 124, cloth: COVER_COLORS[0], lean: 0 },
  { x: 135, width: 24, height: 112, cloth: COVER_COLORS[6], lean: 0 },
  { x: 183, width: 28, height: 100, cloth: COVER_COLORS[4], lean: -13 },
];

function ShelfWithAGap() {
  return (
    <svg viewBox="0 -128 240 136" width={240} height={136} aria-hidden="true">
      {SPINES.map(({ x, width, height, cloth, lean }) => (
        <g key={x} transform={`translate(${x}) rotate(${lean})`}>
          <rect y={-height} width={width} height={height} rx={3} fill={cloth} />
          <path
            class="bands"
            d={`M0 ${14 - height}h${width}m0 5H0M0-14h${width}`}
          />
        </g>
      ))}
      <rect class="gap" x={100} y={-116} width={30} height={114} rx={3} />
      <rect class="board" width={240} height={8} rx={3} />
    </svg>
  );
}

export function NoticePage({ name }: { name: NoticeName }) {
  const { t } = usePage();
  const title = t(`notices.${name}.title`);
  const advice = t(`notices.${name}.advice`);
  return (
    <Document title={title} summary={advice}>
      <main class="notice">
        <ShelfWithAGap />
        <h1>{title}</h1>
        <p class="advice">{advice}</p>
      </main>
    </Document>
  );
}
