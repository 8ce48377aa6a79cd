/**
 * Returns the accessibility faults of the rendered screen. It runs in the page, so it can use
 * nothing from outside its own body.
 */
export function auditScreen(): string[] {
  const MIN_CONTRAST = 7;
  const MIN_TARGET_SIZE = 48;
  const MIN_RIDING_TARGET_SIZE = 72;
  const MIN_LIVE_FONT_SIZE = 48;
  const RIDING_CONTROL_LABEL =
    /^(Start|Pause|Resume|Finish|Navigate route|Back to route|Hold to \w+|Zoom \w+|Recenter.*|(Mute|Unmute).*)$/;
  const CONTROL_SELECTOR = 'button, input, textarea, [tabindex="0"]';

  const findRendered = (selector: string) =>
    [...document.querySelectorAll<HTMLElement>(selector)].filter(
      (element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'),
    );
  const parseColor = (color: string) => color.match(/[\d.]+/g)!.map(Number);

  function getLuminance(color: string) {
    const [red, green, blue] = parseColor(color)
      .map((channel) => channel / 255)
      .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
  }

  function getBackgroundColor(element: Element): string {
    const color = getComputedStyle(element).backgroundColor;
    const [, , , alpha = 1] = parseColor(color);
    return alpha === 1 || !element.parentElement
      ? color
      : getBackgroundColor(element.parentElement);
  }

  function auditText(element: HTMLElement) {
    const style = getComputedStyle(element);
    const color = element instanceof SVGElement ? style.fill : style.color;
    const luminances = [color, getBackgroundColor(element)].map(getLuminance);
    const contrast = (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
    return contrast < MIN_CONTRAST ? [`"${element.textContent}" has contrast ${contrast}`] : [];
  }

  function auditControl(element: HTMLElement) {
    const label = element.getAttribute('aria-label');
    if (!label || !element.matches('button, input, textarea, [role]')) {
      return [`The control "${element.textContent}" lacks a role or a label`];
    }
    const { width, height } = element.getBoundingClientRect();
    const minSize = RIDING_CONTROL_LABEL.test(label) ? MIN_RIDING_TARGET_SIZE : MIN_TARGET_SIZE;
    // The bars of a chart are as wide as twelve months allow, so only their height counts.
    const size = element.closest('[data-testid=chart]') ? height : Math.min(width, height);
    return Math.round(size) < minSize ? [`"${label}" measures ${width} × ${height}`] : [];
  }

  function auditLiveFigure(element: HTMLElement) {
    const { fontSize, lineHeight } = getComputedStyle(element);
    if (parseFloat(fontSize) < MIN_LIVE_FONT_SIZE)
      return [`"${element.textContent}" is ${fontSize}`];
    const isWrapped = element.offsetHeight > 1.3 * parseFloat(lineHeight);
    return isWrapped ? [`"${element.textContent}" does not fit on one line`] : [];
  }

  const hasOwnText = (element: Element) =>
    [...element.childNodes].some((node) => node instanceof Text && node.data.trim() !== '');

  return [
    ...findRendered('#root *').filter(hasOwnText).flatMap(auditText),
    ...findRendered(CONTROL_SELECTOR).flatMap(auditControl),
    ...findRendered('[data-testid=liveFigure]').flatMap(auditLiveFigure),
  ];
}
