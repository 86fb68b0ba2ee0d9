/**
 * Lists what a user could not reach or read on the topmost screen.
 *
 * Playwright serializes this function into the page, so it can use nothing outside itself.
 */
export function findScreenProblems(minTargetSize: number): string[] {
  const CONTROL_SELECTOR =
    "button, input, textarea, [tabindex], [role=slider], [role=radio], [role=checkbox]";
  const RAW_VALUE_PATTERNS = [
    /(^|\s)[a-z]+(_[a-z]+)+[.,]?(\s|$)/,
    /\b(OnHold|undefined|null|NaN)\b|\[object /,
    /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/,
    /\b\d{4}-\d{2}-\d{2}(T|\b)/,
  ];
  /** A longer word, or an e-mail address, may need more than a phone's width. */
  const SHORT_WORD_PATTERN = /(?<=^|\s)[\p{L}\d]{2,12}(?=[.,]?(\s|$))/gu;
  const ROUNDING_TOLERANCE = 1;

  const problems: string[] = [];

  function getName(element: Element) {
    const label = element.ariaLabel ?? element.textContent ?? "";
    // Icon glyphs are private-use characters.
    return label.replace(/\p{Co}/gu, "").trim();
  }

  function reportProblem(problem: string, element: Element) {
    const description = getName(element) || element.outerHTML;
    problems.push(`${problem}: ${description.slice(0, 80)}`);
  }

  function checkControl(control: Element) {
    if (!control.role && !control.matches("button, input, textarea")) {
      reportProblem("control without a role", control);
    }
    if (!getName(control)) reportProblem("control without a name", control);
    const { width, height } = control.getBoundingClientRect();
    if (Math.round(Math.min(width, height)) < minTargetSize) {
      const size = `${Math.round(width)}x${Math.round(height)}`;
      reportProblem(`small target ${size}`, control);
    }
  }

  function checkText(text: Text, element: Element) {
    if (RAW_VALUE_PATTERNS.some((pattern) => pattern.test(text.data))) {
      reportProblem("raw value", element);
    }
    const range = new Range();
    for (const { 0: word, index } of text.data.matchAll(SHORT_WORD_PATTERN)) {
      range.setStart(text, index);
      range.setEnd(text, index + word.length);
      const lineTops = [...range.getClientRects()].map(({ top }) => top);
      if (new Set(lineTops).size > 1) {
        reportProblem(`line break inside "${word}"`, element);
      }
    }
  }

  /** Compares the element with each ancestor that clips it or is drawn behind it. */
  function checkOverflow(element: Element) {
    const { left, right } = element.getBoundingClientRect();
    let ancestor = element.parentElement;
    for (; ancestor; ancestor = ancestor.parentElement) {
      const { overflowX, backgroundColor } = getComputedStyle(ancestor);
      if (overflowX === "auto" || overflowX === "scroll") return;
      if (overflowX === "visible" && backgroundColor === "rgba(0, 0, 0, 0)") {
        continue;
      }
      const bounds = ancestor.getBoundingClientRect();
      const overflow = Math.max(bounds.left - left, right - bounds.right);
      if (overflow > ROUNDING_TOLERANCE) {
        reportProblem("horizontal overflow", element);
        return;
      }
    }
  }

  for (const element of document.querySelectorAll("#root *")) {
    if (!element.checkVisibility() || element.closest("[aria-hidden=true]")) {
      continue;
    }
    const isControl = element.matches(CONTROL_SELECTOR);
    const texts = [...element.childNodes].filter(
      (node) => node instanceof Text,
    );
    if (isControl) checkControl(element);
    for (const text of texts) checkText(text, element);
    if (isControl || texts.length > 0) checkOverflow(element);
  }
  return [...new Set(problems)];
}
