import type {Page} from '@playwright/test';
import sharp from 'sharp';
import {supplyFile} from './device';
import {chooseProjectAction} from './projects';

/** A 240 × 120 PNG of an emblem on a transparent background. */
export function createLogo(color: string): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="240" height="120">
    <path d="M10 105 62 15l30 52 18-28 40 66z" fill="${color}"/>
    <path d="M160 38h70v14h-70zM160 62h50v14h-50zM160 86h62v14h-62z" fill="#333"/>
  </svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

export function openReportSettings(page: Page): Promise<void> {
  return chooseProjectAction(page, 'Report settings');
}

export function chooseLogo(page: Page, buttonName: string, buffer: Buffer): Promise<void> {
  return supplyFile(page, buttonName, {name: 'logo.png', mimeType: 'image/png', buffer});
}
