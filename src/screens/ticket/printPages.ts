import { strFromU8 } from 'fflate';

import type { WorkTicket } from './workTicket';

const STYLES = `
  body { font-family: -apple-system, Roboto, sans-serif; margin: 12mm; }
  h2 { margin-bottom: 0; }
  th { padding-right: 6mm; text-align: left; vertical-align: top; }
  td, .card { white-space: pre-wrap; overflow-wrap: anywhere; }
  img { max-width: 80mm; max-height: 80mm; }
  .card { width: 100mm; padding: 12mm; border: 1px dashed gray; font: italic 16pt/1.5 serif; text-align: center; }`;

export function createCardPage(cardMessage: string): string {
  return createPage(createElement('div', cardMessage, 'card'));
}

/** The photo is embedded, since iOS does not print local file URLs. */
export function createTicketPage(ticket: WorkTicket, sampleJpeg: Uint8Array | null): string {
  const rows = ticket.details.map(
    ({ label, value }) => `<tr>${createElement('th', label)}${createElement('td', value)}</tr>`,
  );
  const lines = ticket.lines.map(
    ({ heading, flowers }) =>
      `${createElement('h2', heading)}<ul>${flowers.map((flower) => createElement('li', flower)).join('')}</ul>`,
  );
  return createPage(
    [
      createElement('h1', `${ticket.title} ${ticket.reference}`),
      `<table>${rows.join('')}</table>`,
      ...lines,
      sampleJpeg ? `<img src="data:image/jpeg;base64,${btoa(strFromU8(sampleJpeg, true))}">` : '',
    ].join(''),
  );
}

function createPage(body: string): string {
  return `<!doctype html><meta charset="utf-8"><style>${STYLES}</style><body>${body}</body>`;
}

/** The only way that text enters a page, so a customer's `<b>` prints as typed. */
function createElement(tag: string, text: string, className = ''): string {
  const escapedText = text.replace(/[&<>]/g, (character) => `&#${character.charCodeAt(0)};`);
  return `<${tag} class="${className}">${escapedText}</${tag}>`;
}
