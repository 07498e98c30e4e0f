import QRCode from 'qrcode';
import { html } from './html';

const quietZone = 4;

/** A QR code for a printed page. */
export function paperQr(link: string) {
  const { size, data } = QRCode.create(link).modules;
  const strokes = Array.from({ length: size }, (_, row) =>
    [
      ...data
        .subarray(row * size, (row + 1) * size)
        .join('')
        .matchAll(/1+/g),
    ].map((run) => `M${run.index} ${row}.5h${run[0].length}`),
  );
  const side = size + 2 * quietZone;
  return html`<svg
    viewBox="-${quietZone} -${quietZone} ${side} ${side}"
    shape-rendering="crispEdges"
  >
    <path stroke="black" d="${strokes}" />
  </svg>`;
}
