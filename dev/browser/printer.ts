import type { Printer } from '../../src/services/printer';

/** Opens the page in a new tab, from which the browser can print it. */
export const browserPrinter: Printer = {
  async printHtml(html) {
    window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
  },
};
