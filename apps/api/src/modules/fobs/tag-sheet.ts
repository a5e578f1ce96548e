import { keyTagText } from '@latchway/shared/rules/key-tag';
import { html, raw } from 'hono/html';
import { renderSVG } from 'uqr';

interface TaggedKey {
  id: string;
  label: string;
  hook: string | null;
}

// Inline blocks, so that sheets joined end to end flow on as one. Three fit across A4 and Letter.
const STYLES = `
  @page { margin: 12mm }
  body { margin: 0; font-size: 0; color: #000; background: #fff }
  .tag { display: inline-flex; align-items: center; gap: 1mm; box-sizing: border-box; width: 60mm;
    height: 30mm; padding: 2mm; border: 0.2mm dashed #999; vertical-align: top; overflow: hidden;
    break-inside: avoid; font: 8pt/1.2 system-ui, sans-serif; overflow-wrap: anywhere }
  .tag svg { flex: none; width: 25mm; height: 25mm }
  .tag b { display: block; font-size: 13pt }`;

/** Tags to cut out. They leave out the property, since a key may be lost with its tag on. */
export const tagSheet = (keys: TaggedKey[]): string =>
  String(
    html`<style>
        ${raw(STYLES)}</style
      >${keys.map(
        ({ id, label, hook }) =>
          html`<div class="tag">
            ${raw(renderSVG(keyTagText(id), { ecc: 'M', border: 2 }))}<span
              ><b>${hook}</b>${label}</span
            >
          </div>`,
      )}`,
  );
