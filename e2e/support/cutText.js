/**
 * Runs in the page: each text that a reader cannot read whole, with the reason. Only an excerpt, which is
 * clamped to several lines and opens in full at a tap, may end in an ellipsis.
 */
export function cutText() {
  const SLACK = 1.5;
  // No layout can promise one line to an address or a long compound.
  const LONGEST_UNBROKEN_WORD = 14;
  const stage = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
  const style = getComputedStyle;
  const isShown = (element) => element.checkVisibility({ visibilityProperty: true, opacityProperty: true });
  const ancestry = (element) => (element ? [element, ...ancestry(element.parentElement)] : []);
  const scrolls = (element) => /auto|scroll/.test(style(element).overflow);
  const isToast = (element) => element.role === 'alert' && style(element).pointerEvents === 'none';
  const isLayer = (element) => scrolls(element) || isToast(element);
  const isClamped = (element) => style(element).webkitLineClamp !== 'none';

  function boxesOf(node, start = 0, end = node.length) {
    const range = new Range();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()].filter(({ width }) => width > SLACK);
  }

  function textOf(node) {
    const element = node.parentElement;
    const around = ancestry(element);
    const frames = around.slice(0, around.findIndex(isLayer) + 1 || undefined);
    const excerpt = around.find(isClamped);
    const words = [...node.data.matchAll(/\S+@\S+|[\p{L}\d]+/gu)];
    const lines = words
      .flatMap(({ 0: word, index }) => boxesOf(node, index, index + word.length))
      .filter(({ top }) => !excerpt || top < excerpt.getBoundingClientRect().bottom - 4 * SLACK);
    return { node, element, frames, excerpt, words, lines };
  }

  const spillsFrom = (frame, lines) => {
    const { left, right, top, bottom } = frame.getBoundingClientRect();
    return lines.some(
      (line) =>
        line.left < left - SLACK ||
        line.right > right + SLACK ||
        line.top + line.height / 5 < top ||
        line.bottom - line.height / 5 > bottom,
    );
  };
  const hasEdges = (frame) => {
    const { overflow, backgroundColor, borderLeftWidth } = style(frame);
    const isPainted = backgroundColor !== 'rgba(0, 0, 0, 0)' || borderLeftWidth !== '0px';
    return !scrolls(frame) && (overflow === 'hidden' || isPainted);
  };
  const overlap = (a, b) =>
    Math.min(a.right, b.right) - Math.max(a.left, b.left) > SLACK &&
    Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > Math.min(a.height, b.height) / 3;

  const walker = document.createTreeWalker(stage, NodeFilter.SHOW_TEXT);
  const texts = [];
  while (walker.nextNode()) {
    const node = walker.currentNode;
    if (isShown(node.parentElement) && !node.parentElement.closest('textarea')) texts.push(textOf(node));
  }

  function faultOf({ node, element, frames, excerpt, words, lines }) {
    if (frames.some((frame) => hasEdges(frame) && spillsFrom(frame, lines))) return 'cut off';
    if (excerpt?.role === 'heading' && excerpt.scrollHeight > excerpt.clientHeight + 4 * SLACK)
      return 'cut short';
    const isBroken = ({ 0: word, index }) =>
      word.length <= LONGEST_UNBROKEN_WORD &&
      new Set(boxesOf(node, index, index + word.length).map(({ top }) => top)).size > 1;
    if (words.some(isBroken)) return 'broken inside a word';
    const covered = texts.find(
      (other) =>
        other.element !== element &&
        other.frames.at(-1) === frames.at(-1) &&
        other.lines.some((line) => lines.some((own) => overlap(own, line))),
    );
    return covered && `over "${covered.node.data}"`;
  }

  const ruler = document.createElement('canvas').getContext('2d');
  function isCramped(input) {
    const { font, paddingLeft, paddingRight } = style(input);
    const room = input.clientWidth - parseFloat(paddingLeft) - parseFloat(paddingRight);
    ruler.font = font;
    // The browser's own date and time fields need room for their picker's icon too.
    const sample = { date: '00/00/0000 W', time: '00:00 W' }[input.type] ?? input.placeholder;
    return ruler.measureText(sample).width > room + SLACK;
  }

  return [
    ...texts.flatMap((text) => {
      const fault = faultOf(text);
      return fault ? `"${text.node.data}" is ${fault}` : [];
    }),
    ...[...stage.querySelectorAll('input')]
      .filter((input) => isShown(input) && isCramped(input))
      .map((input) => `The field "${input.ariaLabel}" is too narrow`),
  ];
}
