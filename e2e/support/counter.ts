import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Page } from 'playwright-core';
import { onTestFinished } from 'vitest';
import { see, seeNo, tap } from './window.ts';

const [WIDTH, HEIGHT] = [640, 480];

export async function keyIn(page: Page, code: string): Promise<void> {
  for (const digit of code) await tap(page, digit);
}

/** A whole visit to a shop's counter: the code, the question that it raises, and Confirm. */
export async function serve(counter: Page, code: string, question: string): Promise<void> {
  await keyIn(counter, code);
  await see(counter, new RegExp(`^${question}$`));
  await tap(counter, 'Confirm');
  await see(counter, /^(Drop-off accepted|Return accepted|Keys released)$/);
  await tap(counter, 'Next customer');
  await seeNo(counter, 'Next customer');
}

export const codeOnPass = (pass: Page): Promise<string> => pass.locator('.digits').innerText();

/** Chromium's arguments for a camera that looks at this pass's own QR code. */
export async function cameraFacing(pass: Page): Promise<string[]> {
  const brightness = await pass.evaluate<number[]>(`(async () => {
    const image = new Image();
    image.src = 'data:image/svg+xml,' + encodeURIComponent(new XMLSerializer().serializeToString(document.querySelector('svg')));
    await image.decode();
    const context = new OffscreenCanvas(${WIDTH}, ${HEIGHT}).getContext('2d');
    context.fillStyle = '#999';
    context.fillRect(0, 0, ${WIDTH}, ${HEIGHT});
    context.drawImage(image, 180, 100, 280, 280);
    return [...context.getImageData(0, 0, ${WIDTH}, ${HEIGHT}).data.filter((_, index) => index % 4 === 0)];
  })()`);
  const folder = await mkdtemp(join(tmpdir(), 'latchway-camera-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const file = join(folder, 'pass.y4m');
  const header = `YUV4MPEG2 W${WIDTH} H${HEIGHT} F5:1 Ip A1:1 C420jpeg\nFRAME\n`;
  const noColour = Buffer.alloc((WIDTH * HEIGHT) / 2, 128);
  await writeFile(file, Buffer.concat([Buffer.from(header), Buffer.from(brightness), noColour]));
  return [
    '--use-fake-ui-for-media-stream',
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${file}`,
  ];
}
