import { MINUTE_MS } from '@kaurimi/core/rules/duration';

export async function shareCsvFile(fileName: string, content: ArrayBuffer): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: 'text/csv;charset=utf-8' }));
  link.download = fileName;
  link.click();
  // A browser may read the URL after click() returns.
  setTimeout(() => URL.revokeObjectURL(link.href), MINUTE_MS);
}
