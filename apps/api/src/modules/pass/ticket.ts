import { html } from 'hono/html';
import { encode } from 'uqr';
import type { Markup } from '../../infra/pages/page.ts';

export const TICKET_STYLES = `
.ticket{gap:0;--head:#2b50f0;--on-head:#fff}
.ticket.return{--head:#ff8a3d;--on-head:#171612}
.ticket.spent{--head:#625f56}
.head{position:relative;overflow:hidden;padding:1.25rem 1.5rem 2rem;border-radius:26px 26px 0 0;background:var(--head);color:var(--on-head);print-color-adjust:exact}
.head:before{content:"";position:absolute;left:18px;right:18px;bottom:13px;border-top:2px dashed;opacity:.5}
.notch{position:absolute;left:-10px;bottom:4px;width:20px;height:20px;border-radius:50%;background:var(--ground)}
.notch+.notch{left:auto;right:-10px}
.stub{padding:1rem;border:1px solid var(--hairline);border-top:0;border-radius:0 0 26px 26px;background:var(--surface);text-align:center}
.stub svg{display:block;width:200px;max-width:100%;margin:0 auto .25rem;border-radius:14px}
.digits{font-size:min(2.75rem,13vw);font-weight:700;line-height:1.2;letter-spacing:.14em;font-variant-numeric:tabular-nums;user-select:all}
.spent .digits{color:var(--muted);text-decoration:line-through}
nav{display:flex;flex-wrap:wrap;justify-content:center}
nav a{padding:.75rem .5rem}
[aria-current]{font-weight:700;text-decoration:none}
`;

/** One stroke for each run of dark modules, a fraction of the size of a square for each. */
function qrCode(value: string, label: string): Markup {
  const { data, size } = encode(value, { ecc: 'M', border: 3 });
  const strokes = data.flatMap((row, y) =>
    Array.from(
      row.map(Number).join('').matchAll(/1+/g),
      (run) => `M${run.index} ${y}.5h${run[0].length}`,
    ),
  );
  return html`<svg
    role="img"
    aria-label="${label}"
    viewBox="0 0 ${size} ${size}"
    shape-rendering="crispEdges"
  >
    <path fill="#fff" d="M0 0h${size}v${size}H0z" />
    <path stroke="#000" d="${strokes.join('')}" />
  </svg>`;
}

interface Ticket {
  /** A spent ticket has no QR code, so that nobody shows it by mistake. */
  look: 'collect' | 'return' | 'spent';
  title: string;
  subtitle: string;
  code: string;
  token: string;
  qrLabel: string;
  note?: string;
}

export const ticket = ({ look, title, subtitle, code, token, qrLabel, note }: Ticket): Markup =>
  html`<section class="ticket ${look}">
    <div class="head">
      <h2>${title}</h2>
      <p class="small">${subtitle}</p>
      <i class="notch"></i><i class="notch"></i>
    </div>
    <div class="stub">
      ${look !== 'spent' && qrCode(token, qrLabel)}
      <p class="digits">${code}</p>
      ${note && html`<p class="small muted">${note}</p>`}
    </div>
  </section>`;
