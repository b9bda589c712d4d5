import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import {expect, type Page} from '@playwright/test';
import {rootDirectory} from '../../dev/backend/settings';

const outputDirectory = path.join(rootDirectory, 'artifacts/screenshots');
const smallViewport = {width: 320, height: 568};
const layoutDelayMs = 400;

async function saveScreenshot(page: Page, name: string): Promise<void> {
  await page.waitForTimeout(layoutDelayMs);
  await page.screenshot({path: path.join(outputDirectory, `${name}.png`)});
}

async function checkAccessibility(page: Page, name: string): Promise<void> {
  const {violations} = await new AxeBuilder({page}).analyze();
  const seriousViolations = violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .map(({id, nodes}) => `${id}: ${nodes[0]?.html.slice(0, 200)}`);
  expect.soft(seriousViolations, `axe violations on ${name}`).toEqual([]);
}

/** Multiplies the font size and line height of all text, as the system text size does on a device. */
async function scaleText(page: Page, factor: number): Promise<void> {
  await page.evaluate(scale => {
    // Tab labels and avatar initials limit their scale with props that the preview ignores.
    const selector = '[dir="auto"]:not([role="tab"] *, [aria-hidden="true"] > *)';
    const elements = [...document.querySelectorAll<HTMLElement>(selector)];
    const sizes = elements.map(element => {
      const {fontSize, lineHeight} = getComputedStyle(element);
      return {element, fontSize, lineHeight};
    });
    for (const {element, fontSize, lineHeight} of sizes) {
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  }, factor);
}

/** Writes artifacts/screenshots/<name>.png and fails the test on a serious axe violation. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  await saveScreenshot(page, name);
  await checkAccessibility(page, name);
}

/** Also captures the screen in the dark theme, on a small device and at 200% text size. */
export async function captureMainScreen(page: Page, name: string): Promise<void> {
  await captureScreen(page, name);

  await page.emulateMedia({colorScheme: 'dark'});
  await captureScreen(page, `${name}-dark`);
  await page.emulateMedia({colorScheme: 'light'});

  const viewport = page.viewportSize()!;
  await page.setViewportSize(smallViewport);
  await saveScreenshot(page, `${name}-small`);
  await page.setViewportSize(viewport);
  await page.waitForTimeout(layoutDelayMs);

  await scaleText(page, 2);
  await saveScreenshot(page, `${name}-large-text`);
  await scaleText(page, 0.5);
}
