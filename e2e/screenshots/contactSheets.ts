import { mkdirSync, readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { launchOptions } from '../support/browser';

import { OUTPUT_DIRECTORY } from './options';

const PICTURES_PER_SHEET = 5;
const STYLE = `
  body { margin: 0; }
  main { display: inline-flex; gap: 8px; padding: 8px; background: #777; color: white; font: 14px sans-serif; }
  figure { margin: 0; }
  img { display: block; margin-top: 4px; }`;

/** Returns the names of the pictures written since `startedAt`, by their directory. */
function listNewPictures(startedAt: number): Map<string, string[]> {
  const namesByDirectory = new Map<string, string[]>();
  for (const file of readdirSync(OUTPUT_DIRECTORY, { recursive: true, encoding: 'utf8' }).sort()) {
    if (!file.endsWith('.png') || statSync(path.join(OUTPUT_DIRECTORY, file)).mtimeMs < startedAt) continue;
    const { dir: directory, name } = path.parse(file);
    namesByDirectory.set(directory, [...(namesByDirectory.get(directory) ?? []), name]);
  }
  return namesByDirectory;
}

function renderFigure(directory: string, name: string): string {
  const data = readFileSync(path.join(OUTPUT_DIRECTORY, directory, `${name}.png`), 'base64');
  return `<figure>${name}<img style="zoom: 0.5" src="data:image/png;base64,${data}"></figure>`;
}

async function writeContactSheets(startedAt: number) {
  const browser = await chromium.launch(launchOptions);
  const page = await browser.newPage({ viewport: { width: 2000, height: 900 } });
  for (const [directory, names] of listNewPictures(startedAt)) {
    for (let index = 0; index * PICTURES_PER_SHEET < names.length; index++) {
      const sheetNames = names.slice(index * PICTURES_PER_SHEET, (index + 1) * PICTURES_PER_SHEET);
      const figures = sheetNames.map((name) => renderFigure(directory, name)).join('');
      const sheetPath = path.join(OUTPUT_DIRECTORY, `${directory}-${index + 1}.png`);
      await page.setContent(`<style>${STYLE}</style><main>${figures}</main>`);
      await page.locator('main').screenshot({ path: sheetPath });
      console.log(`${path.relative('.', sheetPath)}: ${sheetNames.join(', ')}`);
    }
  }
  await browser.close();
}

/** A Playwright global setup whose teardown puts the run's pictures side by side. */
export default function scheduleContactSheets() {
  const startedAt = Date.now();
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  return () => writeContactSheets(startedAt);
}
