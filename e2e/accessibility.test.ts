import axe from 'axe-core';
import { afterAll, expect, test } from 'vitest';
import { cleanUp } from '../server/test/support/machine.ts';
import { serve } from '../server/test/support/program.ts';
import { BEHIND } from './browser.ts';
import { expectCleanLog } from './suite.ts';
import { tour, VIEWS } from './tour.ts';

afterAll(cleanUp);

/** Runs in the page. Returns the text that reaches past the side of the window or of its own box. */
function clippedText(behind) {
  const isClipped = (node) => {
    const { left, right } = node.getBoundingClientRect();
    return left < -1 || right > innerWidth + 1 || node.scrollWidth > node.clientWidth + 1;
  };
  const texts = [...document.querySelectorAll(`[dir=auto]:not(${behind}, input, textarea)`)];
  return texts.filter((node) => node.checkVisibility() && isClipped(node)).map((node) => node.textContent);
}

test.each(Object.entries(VIEWS))(
  'no screen has a serious axe violation or clipped text: %s',
  async (_, view) => {
    const demo = await serve({}, ['--demo']);
    const problems = [];
    const errors = await tour(demo, view, async (screen, { page }) => {
      await page.evaluate(`window.axe || (() => { ${axe.source} })()`);
      const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
      for (const { id, impact, nodes } of violations) {
        if (impact === 'serious' || impact === 'critical')
          problems.push(`${screen}: ${id} at ${nodes[0].html}`);
      }
      problems.push(
        ...(await page.evaluate(clippedText, BEHIND)).map((text) => `${screen}: clipped "${text}"`),
      );
    });
    expect([...problems, ...errors]).toEqual([]);
    expectCleanLog((await demo.stop()).stderr, ['(demo)', 'SYNTHETIC-']);
  },
);
