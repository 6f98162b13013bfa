import type { Page } from '@playwright/test';

export function printSamples(name: string, samplesMs: number[]) {
  const sorted = [...samplesMs].sort((first, second) => first - second);
  const formatQuantile = (quantile: number) => sorted[Math.floor((sorted.length - 1) * quantile)]?.toFixed(1);
  console.log(`${name}: median ${formatQuantile(0.5)} ms, p95 ${formatQuantile(0.95)} ms, ${sorted.length} samples`);
}

/** Times each click on `selector` inside the page, up to the first change of the document. */
export function measureClicks(page: Page, selector: string, clickCount: number) {
  return page.evaluate(
    async ([target, count]) => {
      const samplesMs = [];
      for (let index = 0; index < count; index++) {
        const changed = new Promise((resolve) =>
          new MutationObserver(resolve).observe(document.body, { subtree: true, attributes: true, childList: true }),
        );
        const startedAt = performance.now();
        document.querySelector<HTMLElement>(target)?.click();
        await changed;
        samplesMs.push(performance.now() - startedAt);
        await new Promise((resolve) => setTimeout(resolve, 100));
      }
      return samplesMs;
    },
    [selector, clickCount] as const,
  );
}

/** Reloads the page and times each load from the start of navigation until `text` is in the document. */
export async function measureColdStarts(page: Page, text: string, startCount: number) {
  const samplesMs = [];
  for (let index = 0; index < startCount; index++) {
    await page.reload({ waitUntil: 'commit' });
    const elapsed = await page.waitForFunction(
      (expected) => document.body?.textContent?.includes(expected) && performance.now(),
      text,
    );
    samplesMs.push(Number(await elapsed.jsonValue()));
  }
  return samplesMs;
}

/** Scrolls the longest list by `stepPoints` a frame until it has moved `distancePoints`, and returns each frame's duration. */
export function measureScrollFrames(page: Page, stepPoints: number, distancePoints: number) {
  return page.evaluate(
    async ([step, distance]) => {
      const list = [...document.querySelectorAll('div')]
        .filter((element) => getComputedStyle(element).overflowY === 'auto')
        .reduce((longest, element) => (element.scrollHeight > longest.scrollHeight ? element : longest));
      const samplesMs = [];
      const endOffset = list.scrollTop + distance;
      while (list.scrollTop < endOffset) {
        const startedAt = performance.now();
        list.scrollTop += step;
        await new Promise(requestAnimationFrame);
        samplesMs.push(performance.now() - startedAt);
      }
      return samplesMs;
    },
    [stepPoints, distancePoints] as const,
  );
}
