import { printAsync } from 'expo-print';
import { Share } from 'react-native';

const PAGE_MARGIN_POINTS = 34;

export async function shareText(text: string): Promise<void> {
  await Share.share({ message: text });
}

/** iOS rejects with this code when the parent closes the print dialog. */
function isPrintCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
}

export async function printHtml(html: string): Promise<void> {
  // iOS takes its margins from this option, and Android from the page's CSS.
  const margin = PAGE_MARGIN_POINTS;
  try {
    await printAsync({
      html,
      margins: { top: margin, right: margin, bottom: margin, left: margin },
    });
  } catch (error) {
    if (!isPrintCancellation(error)) throw error;
  }
}
