export const maxAmountFen = 10_000_000;

const yuanPattern =
  /^(?:¥|RMB|CNY)?\s*(\d{0,13}|[1-9]\d{0,2}(?:[, ]\d{3}){1,3})(?:\.(\d{0,2}))?\s*(?:元|¥)?$/i;

/** Reads typed yuan as whole fen, digit by digit: a float would turn 19.90 into 1,989. */
export function parseYuan(text: string): number | null {
  const clean = text
    .normalize('NFKC')
    .replace(/。/g, '.')
    .replace(/\s+/g, ' ')
    .replace(/ ?([.,]) ?/g, '$1')
    .trim();
  const [, whole = '', fraction = ''] = yuanPattern.exec(clean) ?? [];
  if (!whole && !fraction) return null;
  return Number(whole.replace(/\D/g, '') + fraction.padEnd(2, '0'));
}

/** 123450 becomes `1234.50`, as a form field holds it. */
export function plainYuan(fen: number): string {
  const digits = String(Math.abs(fen)).padStart(3, '0');
  return `${fen < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

/** 123450 becomes `¥1,234.50`. */
export const formatYuan = (fen: number) =>
  `${fen < 0 ? '-' : ''}¥${plainYuan(Math.abs(fen)).replace(/\B(?=(\d{3})+\.)/g, ',')}`;

export const sumFen = (lines: readonly { amountFen: number }[]) =>
  lines.reduce((total, line) => total + line.amountFen, 0);
