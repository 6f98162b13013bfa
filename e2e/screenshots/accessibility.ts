import type { Page } from '@playwright/test';

import { sizes } from '@/tokens/layout';

const CONTROL_ROLES = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch', 'slider', 'menuitem'];
const CONTROL_SELECTOR = [
  'input',
  'textarea',
  '[tabindex="0"]',
  ...CONTROL_ROLES.map((role) => `[role=${role}]`),
].join();

/** Describes each visible control that has no role, no accessible name, or a target below the minimum size. */
export function listControlViolations(page: Page): Promise<string[]> {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls: HTMLElement[], minimumSize) =>
      controls.flatMap((control) => {
        const { width, height } = control.getBoundingClientRect();
        if (width * height === 0 || control.closest('[aria-hidden=true]')) return [];
        const name = control.ariaLabel ?? control.innerText.trim();
        const role = control.role ?? (control.matches('input, textarea, button, a') ? control.localName : null);
        const description = `${role ?? 'control'} "${name}"`;
        if (!role) return [`${description} has no role`];
        if (!name) return [`${description} has no accessible name`];
        const isTooSmall = Math.round(Math.min(width, height)) < minimumSize;
        return isTooSmall ? [`${description} is ${Math.round(width)}x${Math.round(height)}`] : [];
      }),
    sizes.touchTarget,
  );
}
