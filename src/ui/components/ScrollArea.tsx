import {
  createContext,
  use,
  useEffect,
  useRef,
  useState,
  type ComponentRef,
  type ReactElement,
  type RefObject,
} from 'react';
import { ScrollView, type ScrollViewProps, type View } from 'react-native';

import { gap } from '@/ui/theme';

type ViewInstance = ComponentRef<typeof View>;

/** The fields of the nearest `ScrollArea` that have the focus. */
const FocusedFieldsContext = createContext<Set<ViewInstance> | null>(null);

/** Returns a ref for a field. While `isFocused`, its `ScrollArea` keeps it above the keyboard. */
export function useFocusedFieldRef(isFocused: boolean): RefObject<ViewInstance | null> {
  const focusedFields = use(FocusedFieldsContext);
  const fieldRef = useRef<ViewInstance>(null);
  useEffect(() => {
    const field = fieldRef.current;
    if (!isFocused || !field) return;
    focusedFields?.add(field);
    return () => void focusedFields?.delete(field);
  }, [isFocused, focusedFields]);
  return fieldRef;
}

type ScrollAreaProps = Pick<
  ScrollViewProps,
  'contentContainerStyle' | 'refreshControl' | 'children'
>;

/**
 * A scroll view that may hold fields. iOS reveals a field only as it gains the focus, which is
 * before the keyboard lifts a pinned footer over it, so this reveals it again at each resize.
 */
export function ScrollArea({ children, ...scrollProps }: ScrollAreaProps): ReactElement {
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  const scrollOffset = useRef(0);
  const [focusedFields] = useState(() => new Set<ViewInstance>());

  function revealFocusedField(viewportHeight: number): void {
    const [field] = focusedFields;
    const content = field && scrollView.current?.getInnerViewRef();
    if (!content) return;
    field.measureLayout(content, (_left, top, _width, height) => {
      const minOffset = Math.min(top, top + height + gap.sm - viewportHeight);
      if (minOffset > scrollOffset.current) scrollView.current?.scrollTo({ y: minOffset });
    });
  }

  return (
    <ScrollView
      {...scrollProps}
      ref={scrollView}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => (scrollOffset.current = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => revealFocusedField(nativeEvent.layout.height)}
    >
      <FocusedFieldsContext value={focusedFields}>{children}</FocusedFieldsContext>
    </ScrollView>
  );
}
