import {createContext, use, useCallback, useRef, type ReactNode} from 'react';
import {View, type GestureResponderEvent} from 'react-native';

const DOUBLE_TAP_MS = 500;
/** About half a touch area, so that a tap on the next row or button is not a repeat. */
const SAME_SPOT = 20;

interface Tap {
  pageX: number;
  pageY: number;
  timestamp: number;
}

const ForgetTapContext = createContext<(() => void) | null>(null);

function isSameSpot(a: Tap, b: Tap): boolean {
  return Math.hypot(a.pageX - b.pageX, a.pageY - b.pageY) < SAME_SPOT;
}

function isDoubleTap(first: Tap, second: Tap): boolean {
  return (
    second.timestamp - first.timestamp < DOUBLE_TAP_MS &&
    isSameSpot(first, second)
  );
}

/**
 * Swallows the second half of a double tap. It goes by the spot on the glass,
 * because the first tap may have slid another row, sheet or screen under the finger.
 */
export function DoubleTapGuard({children}: {children: ReactNode}): ReactNode {
  const lastTap = useRef<Tap | null>(null);
  const forgetTap = useCallback(() => {
    lastTap.current = null;
  }, []);

  function swallows({nativeEvent: tap}: GestureResponderEvent): boolean {
    if (lastTap.current && isDoubleTap(lastTap.current, tap)) return true;
    lastTap.current = tap;
    return false;
  }

  function forgetIfDragged({nativeEvent: finger}: GestureResponderEvent): void {
    if (lastTap.current && !isSameSpot(lastTap.current, finger)) forgetTap();
  }

  return (
    <ForgetTapContext value={forgetTap}>
      <View
        className="flex-1"
        onStartShouldSetResponderCapture={swallows}
        onTouchMove={forgetIfDragged}
        // A list that starts to scroll cancels the touch.
        onTouchCancel={forgetTap}>
        {children}
      </View>
    </ForgetTapContext>
  );
}

interface EveryTapCountsProps {
  className?: string;
  children: ReactNode;
}

/** For what is tapped again and again on purpose: arrows, steppers, and text to select. */
export function EveryTapCounts({
  className,
  children,
}: EveryTapCountsProps): ReactNode {
  const forgetTap = use(ForgetTapContext);
  return (
    <View
      className={className}
      onStartShouldSetResponderCapture={() => {
        forgetTap?.();
        return false;
      }}>
      {children}
    </View>
  );
}
