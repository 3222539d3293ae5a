import { AxeBuilder } from "@axe-core/playwright";
import type { Page } from "playwright-core";

/** Each check lists its faults in words, so that a failure names the control. */

export async function axeFaults(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
    );
}

export function smallTargets(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const roles = ["button", "link", "tab", "radio", "switch", "checkbox"].map((role) => `[role=${role}]`);
    return [...document.querySelectorAll(`button, a[href], input, select, textarea, ${roles.join()}`)]
      .filter((control) => control.checkVisibility({ visibilityProperty: true }))
      .map((control) => ({
        name: control.ariaLabel ?? control.textContent,
        box: control.getBoundingClientRect(),
      }))
      .filter(({ box }) => Math.min(box.width, box.height) < 47.5)
      .map(({ name, box }) => `"${name}" is only ${Math.round(box.width)} × ${Math.round(box.height)}`);
  });
}

/** Text that runs out of a clipping box or off the screen, where no scrolling reaches it. */
export function cutOffText(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const axes = [
      { overflow: "overflowX", start: "left", end: "right", slack: 1 },
      // A font's box is a little taller than its line.
      { overflow: "overflowY", start: "top", end: "bottom", slack: 5 },
    ];

    /** Measured word by word, since the space that ends a full line hangs outside it. */
    function inkOf(text) {
      const words = [...text.textContent.matchAll(/\S+/g)].map(({ 0: word, index }) => {
        const range = document.createRange();
        range.setStart(text, index);
        range.setEnd(text, index + word.length);
        return range.getBoundingClientRect();
      });
      const furthest = (side, pick) => pick(...words.map((word) => word[side]));
      return {
        left: furthest("left", Math.min),
        top: furthest("top", Math.min),
        right: furthest("right", Math.max),
        bottom: furthest("bottom", Math.max),
      };
    }

    function isCut(text, { overflow, start, end, slack }) {
      let box = inkOf(text);
      const leaves = (frame) => box[start] < frame[start] - slack || box[end] > frame[end] + slack;
      for (let holder = text.parentElement; holder !== document.body; holder = holder.parentElement) {
        const rule = getComputedStyle(holder)[overflow];
        if (rule === "auto" || rule === "scroll") box = holder.getBoundingClientRect();
        else if (rule !== "visible" && leaves(holder.getBoundingClientRect())) return true;
      }
      return leaves(new DOMRect(0, 0, innerWidth, innerHeight));
    }

    const faults = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const text = walker.currentNode;
      const shown =
        text.textContent.trim() && text.parentElement.checkVisibility({ visibilityProperty: true });
      if (shown && axes.some((axis) => isCut(text, axis))) faults.push(`"${text.textContent}" is cut off`);
    }
    return faults;
  });
}
