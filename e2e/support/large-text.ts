import { expect, type Page } from '@playwright/test';

const PHONE_WIDTHS = [320, 430];

/**
 * Does what a phone's text size setting does: fonts and line heights grow, and
 * boxes and icons do not. `dataSet={{ maxFontScale }}` stands for maxFontSizeMultiplier.
 */
export const setTextScale = (page: Page, textScale: number) =>
  page.evaluate(scale => {
    dispatchEvent(new Event('textscalechange'));
    if (scale === 1) {
      return;
    }
    const sheet = new CSSStyleSheet();
    sheet.replaceSync(
      '[data-scaled] { font-size: var(--size) !important; line-height: var(--line) !important }',
    );
    function rescale() {
      document.adoptedStyleSheets = [];
      const texts = [
        ...document.querySelectorAll<HTMLElement>(
          'body [dir=auto], [dir=auto] *',
        ),
      ].map(element => {
        const { fontSize, lineHeight, fontFamily } = getComputedStyle(element);
        return { element, fontSize, lineHeight, fontFamily };
      });
      for (const { element, fontSize, lineHeight, fontFamily } of texts) {
        const cap = element.closest<HTMLElement>('[data-max-font-scale]')
          ?.dataset.maxFontScale;
        const factor =
          fontFamily === 'Ionicons' ? 1 : Math.min(scale, Number(cap ?? scale));
        const scaled = (length: string) =>
          length.replace(/[\d.]+/, px => String(Number(px) * factor));
        element.dataset.scaled = '';
        element.style.setProperty('--size', scaled(fontSize));
        element.style.setProperty('--line', scaled(lineHeight));
      }
      document.adoptedStyleSheets = [sheet];
    }
    rescale();
    const observer = new MutationObserver(rescale);
    observer.observe(document.body, { childList: true, subtree: true });
    addEventListener(
      'textscalechange',
      () => {
        observer.disconnect();
        document.adoptedStyleSheets = [];
      },
      { once: true },
    );
  }, textScale);

/**
 * Texts that leave a box around them, or the screen, along an axis that does not
 * scroll, and texts that wrap inside a Latin word or a number.
 */
export const misfitTexts = (page: Page) =>
  page.evaluate(async () => {
    await document.fonts.ready;
    await new Promise(requestAnimationFrame);
    const SLACK_PX = 1.5;
    const AXES = [
      { start: 'left', end: 'right', overflow: 'overflowX' },
      { start: 'top', end: 'bottom', overflow: 'overflowY' },
    ] as const;
    // An email address can be wider than any phone, so its parts do not count.
    const WORD = /(?<!@\S*)[\p{Script=Latin}\d¥,.:]+(?!\S*@)/gu;

    function drawnBox(text: Element, axis: (typeof AXES)[number]) {
      const { textOverflow, webkitLineClamp } = getComputedStyle(text);
      const own = text.getBoundingClientRect();
      if (textOverflow === 'ellipsis' || webkitLineClamp !== 'none') {
        return own;
      }
      const range = document.createRange();
      range.selectNodeContents(text);
      // Glyph boxes stand taller than their lines, so only a clear excess counts.
      const glyphs = range.getBoundingClientRect();
      const fontSize = parseFloat(getComputedStyle(text).fontSize);
      const spills =
        axis.start === 'left'
          ? glyphs.width - own.width > fontSize / 2
          : glyphs.height - own.height > fontSize * 0.75;
      return spills ? glyphs : own;
    }

    function excess(text: Element, axis: (typeof AXES)[number]) {
      const drawn = drawnBox(text, axis);
      let floats = false;
      for (let box: Element | null = text; box; box = box.parentElement) {
        const style = getComputedStyle(box);
        if (/auto|scroll/.test(style[axis.overflow])) {
          return 0;
        }
        const bounds = box.getBoundingClientRect();
        const over = Math.max(
          bounds[axis.start] - drawn[axis.start],
          drawn[axis.end] - bounds[axis.end],
        );
        const confines =
          style.display !== 'contents' &&
          (!floats || style[axis.overflow] !== 'visible');
        if (confines && over > SLACK_PX) {
          return over;
        }
        floats ||= /absolute|fixed/.test(style.position);
      }
      return 0;
    }

    function brokenWords(text: Element) {
      const range = document.createRange();
      return [...text.childNodes].flatMap(node =>
        [...(node.nodeValue ?? '').matchAll(WORD)].flatMap(
          ({ 0: word, index }) => {
            range.setStart(node, index);
            range.setEnd(node, index + word.length);
            const lines = new Set(
              [...range.getClientRects()].map(box => box.top),
            );
            return lines.size > 1 ? [word] : [];
          },
        ),
      );
    }

    return [...document.querySelectorAll('body [dir=auto]')]
      .filter(
        text =>
          text.textContent?.trim() &&
          text.checkVisibility({
            opacityProperty: true,
            visibilityProperty: true,
          }) &&
          !text.closest('[aria-hidden=true]'),
      )
      .flatMap(text => [
        ...AXES.flatMap(axis => {
          const px = Math.round(excess(text, axis));
          return px
            ? [
                `"${text.textContent}" passes its ${axis.start} or ${axis.end} edge by ${px} px`,
              ]
            : [];
        }),
        ...brokenWords(text).map(
          word => `"${text.textContent}" wraps inside ${word}`,
        ),
      ]);
  });

/** The open screen holds its text on a small and a large phone, at 100% and 200%. */
export async function expectTextFits(page: Page) {
  const viewport = page.viewportSize()!;
  for (const scale of [2, 1]) {
    await setTextScale(page, scale);
    for (const width of PHONE_WIDTHS) {
      await page.setViewportSize({ ...viewport, width });
      await expect
        .poll(() => misfitTexts(page), {
          message: `text at ${scale * 100}% on ${width} pt`,
          timeout: 5_000,
        })
        .toEqual([]);
    }
  }
  await page.setViewportSize(viewport);
}
