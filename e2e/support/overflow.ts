/**
 * Runs in the browser. Returns a message for each element that is wider than `root`, each text that
 * leaves one of its containers, and each word that breaks without a hyphen.
 */
export function findOverflow(root: Element): string[] {
  const TOLERANCE_PX = 1.5;
  const findings = new Set<string>();
  const range = document.createRange();

  const exceedsWidth = (inner: DOMRect, outer: DOMRect) =>
    Math.max(outer.left - inner.left, inner.right - outer.right) > TOLERANCE_PX;
  const exceedsHeight = (inner: DOMRect, outer: DOMRect) =>
    Math.max(outer.top - inner.top, inner.bottom - outer.bottom) > TOLERANCE_PX;

  function measureCharacter(node: Node, offset: number) {
    range.setStart(node, offset);
    range.setEnd(node, offset + 1);
    // After a soft hyphen, the first rectangle is that of the hyphen.
    return [...range.getClientRects()].at(-1)!;
  }

  function listContainerBounds(element: Element): DOMRect[] {
    const outerBounds = element === root ? [] : listContainerBounds(element.parentElement!);
    return [element.getBoundingClientRect(), ...outerBounds];
  }

  for (const element of root.querySelectorAll('div, button, svg')) {
    if (exceedsWidth(element.getBoundingClientRect(), root.getBoundingClientRect())) {
      findings.add(`element is too wide: ${element.textContent.slice(0, 40)}`);
    }
  }

  const textNodes = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (textNodes.nextNode()) {
    const node = textNodes.currentNode;
    if (!node.parentElement!.checkVisibility()) continue;
    // The text node of a textarea is its default value, and has no rectangles.
    if (node.parentElement instanceof HTMLTextAreaElement) continue;
    const containers = listContainerBounds(node.parentElement!);
    for (const { 0: word, index } of node.textContent!.matchAll(/[\p{L}\d]+/gu)) {
      const first = measureCharacter(node, index);
      const last = measureCharacter(node, index + word.length - 1);
      // An e-mail address or a package name has no hyphenation.
      if (last.top - first.top > TOLERANCE_PX && !node.textContent!.includes('@'))
        findings.add(`word breaks without a hyphen: ${word}`);
      const isOutside = [first, last].some((character) =>
        containers.some(
          (bounds) => exceedsWidth(character, bounds) || exceedsHeight(character, bounds),
        ),
      );
      if (isOutside) findings.add(`word leaves its container: ${word}`);
    }
  }
  return [...findings];
}
