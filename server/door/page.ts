import { createHash } from 'node:crypto';
import QRCode from 'qrcode';
import type { Day } from '@gym-finder/core/contract/common';
import { entryPayload } from '@gym-finder/core/rules/entry/entryCode';
import { entryCodeFor } from '../checkin/code';

interface Center {
  id: string;
  name: string;
  qrSecret: string;
}

const STYLE = `
body { margin: 0; background: #fff; color: #000; font-family: system-ui, sans-serif; text-align: center }
section { display: flex; flex-direction: column; align-items: center; justify-content: center; gap: 2.5vmin;
  box-sizing: border-box; min-height: 98vh; padding: 4vmin; break-inside: avoid }
section + section { break-before: page }
h1, p { margin: 0; overflow-wrap: anywhere }
h1 { font-size: 6vmin; font-weight: 900 }
p { font-size: max(3vmin, 14px) }
time { font-size: 4.5vmin; font-weight: 700 }
svg { width: min(50vh, 80vw) }
strong { padding: 1.5vmin 6vmin; border: 0.7vmin solid; border-radius: 50vmin; letter-spacing: 0.12em;
  font: 900 8vmin ui-monospace, monospace }`;

// Fetching instead of reloading, so that a tablet that loses its network recovers by itself.
const SCRIPT = `
async function refresh() {
  let wait = 5000;
  try {
    const reply = await fetch(location.href, { signal: AbortSignal.timeout(10000) });
    if (reply.ok || reply.status === 403) {
      const fresh = new DOMParser().parseFromString(await reply.text(), 'text/html');
      document.querySelector('main').replaceWith(fresh.querySelector('main'));
      wait = Number(document.querySelector('main').dataset.refreshMs);
    }
  } catch {}
  setTimeout(refresh, wait);
}
setTimeout(refresh, Number(document.querySelector('main').dataset.refreshMs));`;

function allowed(source: string): string {
  return `'sha256-${createHash('sha256').update(source).digest('base64')}'`;
}

export const DOOR_PAGE_POLICY = `default-src 'none'; connect-src 'self'; frame-ancestors 'none'; style-src ${allowed(STYLE)}; script-src ${allowed(SCRIPT)}`;

function escaped(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** With `refreshMs`, the page keeps itself up to date. */
export function page(title: string, sheets: string[], refreshMs?: number): string {
  return `<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex"><title>${escaped(title)}</title><style>${STYLE}</style></head>
<body><main data-refresh-ms="${refreshMs ?? ''}">${sheets.join('\n')}</main>
${refreshMs === undefined ? '' : `<script>${SCRIPT}</script>`}</body></html>
`;
}

export async function codeSheet(center: Center, day: Day): Promise<string> {
  const code = entryCodeFor(center, day);
  const image = await QRCode.toString(entryPayload(center.id, code), { type: 'svg' });
  return `<section><h1>${escaped(center.name)}</h1><time>${day}</time>
<div role="img" aria-label="QR code">${image}</div>
<strong>${code}</strong>
<p><span lang="ko">앱에서 스캔하거나 코드를 입력하세요</span><br>Scan in the app, or type the code</p></section>`;
}

export const VOID_SHEET = `<section><h1 lang="ko">이 주소는 사용할 수 없습니다</h1>
<p>This door address is not valid. Ask the operator for a new one.</p></section>`;
