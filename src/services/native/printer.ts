import { printAsync } from 'expo-print';

import type { Printer } from '../printer';

/** iOS rejects with this code when the user closes the dialog. */
const CANCELLED_ERROR_CODE = 'ERR_PRINT_INCOMPLETE';

export const printer: Printer = {
  async printHtml(html) {
    try {
      await printAsync({ html });
    } catch (error) {
      if ((error as { code?: string }).code !== CANCELLED_ERROR_CODE) throw error;
    }
  },
};
