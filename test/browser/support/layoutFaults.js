// Runs in the page.
function findFaults({ top = 0, bottom = 0, left = 0, right = 0 }) {
  const front = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document;
  const shown = (selector) =>
    [...front.querySelectorAll(selector)].filter(
      (element) =>
        element.checkVisibility({ visibilityProperty: true }) &&
        !element.closest('[aria-hidden=true], [inert]'),
    );
  const nameOf = (element) => (element.ariaLabel ?? element.textContent).slice(0, 40);
  const ancestors = ({ parentElement: parent }) => (parent ? [parent, ...ancestors(parent)] : []);
  const scrollers = (element, axis) =>
    ancestors(element).filter((parent) => /auto|scroll/.test(getComputedStyle(parent)[axis]));

  function linesOf(text) {
    const range = new Range();
    range.selectNodeContents(text);
    return new Set([...range.getClientRects()].map((line) => line.top)).size;
  }

  function faultOf(control) {
    const box = control.getBoundingClientRect();
    // A sheet's backdrop reaches the window's edge on purpose.
    if (box.top === 0 && box.width === innerWidth) return null;
    const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
    const isPast = (axis, at, start, end) =>
      scrollers(control, axis).some((parent) => {
        const view = parent.getBoundingClientRect();
        return at <= view[start] + 1 || at >= view[end] - 1;
      });
    if (isPast('overflowY', y, 'top', 'bottom') || isPast('overflowX', x, 'left', 'right')) return null;
    if (y < top || y > innerHeight - bottom || x < left || x > innerWidth - right)
      return 'is outside the safe area';
    const hit = document.elementFromPoint(x, y);
    const covers = [hit, ...ancestors(hit)].filter((element) => !element.contains(control));
    const isUnderPanel = covers.some((element) =>
      getComputedStyle(element).backgroundColor.startsWith('rgb('),
    );
    return control.contains(hit) || isUnderPanel ? null : 'is under something invisible';
  }

  // Only a text that asks for an ellipsis, or lies in a row that scrolls, may be cut.
  const isCut = (text) =>
    scrollers(text, 'overflowX').length === 0 &&
    (text.getBoundingClientRect().right > innerWidth + 1 ||
      (text.scrollWidth > text.clientWidth + 1 &&
        (!text.matches('.lines-1') || /^[-−+]?₹/.test(text.textContent))));

  const outgrowsRow = (text) => text.offsetHeight > text.closest('[role=row]')?.offsetHeight;
  const breaksWord = (text) => /^[\p{L}\p{M}]+$|^[-+]?₹[\d,.]+$/u.test(text.textContent) && linesOf(text) > 1;

  return [
    ...shown('button, input, textarea').flatMap((control) =>
      faultOf(control) ? `${nameOf(control)} ${faultOf(control)}` : [],
    ),
    ...shown('.text')
      .filter((text) => isCut(text) || outgrowsRow(text) || breaksWord(text))
      .map((text) => `${nameOf(text)} is cut off`),
  ];
}

/** Controls that a tap would not reach, and text that is cut off. `insets` are the edges that the system covers. */
export const layoutFaults = (page, insets = {}) => page.evaluate(findFaults, insets);
