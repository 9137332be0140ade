import {
  useCallback,
  useEffect,
  useRef,
  type ComponentRef,
  type ReactNode,
} from 'react';
import {Keyboard, ScrollView, TextInput, View} from 'react-native';

/** Room for a field's label above it, or its error below. */
const FIELD_MARGIN = 40;

interface ScrollBodyProps {
  children: ReactNode;
  className: string;
}

/** Scrolls, and keeps the focused field in sight when the keyboard shrinks it. */
export function ScrollBody({children, className}: ScrollBodyProps): ReactNode {
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  const content = useRef<ComponentRef<typeof View>>(null);
  const visible = useRef({top: 0, height: 0});

  const revealFocusedField = useCallback(() => {
    if (!Keyboard.isVisible() || !content.current) return;
    const field = TextInput.State.currentlyFocusedInput();
    field?.measureLayout(content.current, (_left, top, _width, height) => {
      const showingItsEnd =
        top + height + FIELD_MARGIN - visible.current.height;
      const y = Math.min(showingItsEnd, top - FIELD_MARGIN);
      if (y > visible.current.top) scrollView.current?.scrollTo({y});
    });
  }, []);

  // iOS shrinks the view before the keyboard has shown, and Android after.
  useEffect(() => {
    const listener = Keyboard.addListener(
      'keyboardDidShow',
      revealFocusedField,
    );
    return () => listener.remove();
  }, [revealFocusedField]);

  return (
    <ScrollView
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow"
      scrollEventThrottle={100}
      onScroll={event => {
        visible.current.top = event.nativeEvent.contentOffset.y;
      }}
      onLayout={event => {
        visible.current.height = event.nativeEvent.layout.height;
        revealFocusedField();
      }}>
      <View ref={content} collapsable={false} className={`grow ${className}`}>
        {children}
      </View>
    </ScrollView>
  );
}
