import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const DEFAULT_VARIANTS = [
  { name: 'light', colorScheme: 'light', width: 390, height: 844, fontScale: 1 },
  { name: 'dark', colorScheme: 'dark', width: 390, height: 844, fontScale: 1 },
] as const;

const SIZE_VARIANTS = [
  { name: '320', colorScheme: 'light', width: 320, height: 640, fontScale: 1 },
  { name: '430', colorScheme: 'dark', width: 430, height: 932, fontScale: 1 },
  { name: 'large-text', colorScheme: 'light', width: 390, height: 844, fontScale: 2 },
] as const;

const VARIANTS = process.env.ALL_SIZES ? [...DEFAULT_VARIANTS, ...SIZE_VARIANTS] : DEFAULT_VARIANTS;

type Variant = (typeof VARIANTS)[number];

// The rules that also apply to a phone: every control has a name, and text has enough contrast.
const ACCESSIBILITY_RULES = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'label',
  'link-name',
  'role-img-alt',
];

/** Imitates the phone's text size setting, with the lower limit that the app gives display sizes. */
function scaleText(fontScale: number) {
  const elements = [...document.querySelectorAll<HTMLElement>('[dir], input, textarea')];
  const sizes = elements.map((element) => {
    const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontFamily, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
  });
  return sizes
    .filter(({ element, fontFamily }) => fontFamily.includes('Inter') && !element.closest('[role=tablist], [role=img]'))
    .map(({ element, fontSize, lineHeight }) => {
      const scale = fontSize >= 22 ? Math.min(fontScale, 1.4) : fontScale;
      const keyframe = { fontSize: `${fontSize * scale}px`, lineHeight: `${(lineHeight || fontSize * 1.3) * scale}px` };
      return element.animate([keyframe], { fill: 'forwards' });
    });
}

/** Resizes the window, and reports `fontScale` to the layouts that depend on it. */
async function applyVariant(page: Page, { colorScheme, width, height, fontScale }: Variant, fixedHeight?: number) {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize({ width, height: fixedHeight ?? height });
  await page.evaluate((scale) => {
    localStorage.setItem('preview.fontScale', String(scale));
    visualViewport?.dispatchEvent(new Event('resize'));
    // `scaleText` must also find the elements that the new layout mounts.
    return new Promise(requestAnimationFrame);
  }, fontScale);
}

/** Returns the first screenshot that equals the one before it, so that no animation is caught midway. */
async function takeStableScreenshot(page: Page, path: string) {
  let previous = await page.screenshot({ animations: 'disabled' });
  await expect(async () => {
    const current = await page.screenshot({ animations: 'disabled', path });
    const isStable = current.equals(previous);
    previous = current;
    expect(isStable).toBe(true);
  }).toPass({ intervals: [100], timeout: 30_000 });
}

/**
 * Saves the current screen as `screenshots/<name>.<variant>.png` and checks its accessibility.
 * `height` makes the viewport taller, to show a long screen whole.
 */
export async function captureScreen(page: Page, name: string, { height }: { height?: number } = {}) {
  for (const variant of VARIANTS) {
    await applyVariant(page, variant, height);
    const animations = variant.fontScale > 1 ? await page.evaluateHandle(scaleText, variant.fontScale) : null;
    await takeStableScreenshot(page, `screenshots/${name}.${variant.name}.png`);
    await animations?.evaluate((list) => list.forEach((animation) => animation.cancel()));
    if (variant.name !== 'light' && variant.name !== 'dark') continue;
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().withRules(ACCESSIBILITY_RULES).analyze();
    const findings = violations.flatMap(({ nodes }) => nodes.map((node) => `${node.failureSummary} ${node.html}`));
    expect.soft(findings, `accessibility of ${name}.${variant.name}`).toEqual([]);
  }
  await applyVariant(page, DEFAULT_VARIANTS[0]);
}

/** Like `captureScreen`, but first waits for `text` to appear. */
export async function captureWhenVisible(
  page: Page,
  name: string,
  text: string | RegExp,
  options?: { height: number },
) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, name, options);
}
