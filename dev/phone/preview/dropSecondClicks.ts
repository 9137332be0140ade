// React Native's types do not name the browser's globals.
interface Click {
  /** 2 for the second half of a double click. */
  detail: number;
  target: unknown;
  stopPropagation(): void;
}
declare const document: {
  addEventListener(
    type: 'click',
    listener: (click: Click) => void,
    options: {capture: true},
  ): void;
};

/**
 * Stands in for `DoubleTapGuard`. react-native-web presses a button on the browser's
 * click without asking who holds the touch, so the guard cannot stop it there.
 */
export function dropSecondClicks(): void {
  let firstTarget: unknown;

  function dropIfMoved(click: Click): void {
    if (click.detail < 2) firstTarget = click.target;
    else if (click.target !== firstTarget) click.stopPropagation();
  }

  document.addEventListener('click', dropIfMoved, {capture: true});
}
