import { printAsync } from 'expo-print';
import type { Markup } from './html';

const a4Points = { width: 595, height: 842 };

// iOS reports closing the dialog without printing as an error.
const wasCancelled = (error: unknown) =>
  error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';

/** Opens the system's print dialog, which can also save a PDF. */
export async function print(page: Markup) {
  try {
    await printAsync({ html: page.source, ...a4Points });
  } catch (error) {
    if (!wasCancelled(error)) throw error;
  }
}
