/** Stands in for `Text` in `AppText`, since react-native-web ignores `adjustsFontSizeToFit`. */
import { type ReactNode, useLayoutEffect, useRef } from 'react';
import { Text, type TextProps } from 'react-native';

const MIN_PERCENT = 30;
const STEP_PERCENT = 2;
const TOLERANCE_PX = 0.01;

function measureWidth(element: HTMLElement): number {
  return element.getBoundingClientRect().width;
}

function fitToParent(span: HTMLElement): void {
  for (let percent = 100; percent >= MIN_PERCENT; percent -= STEP_PERCENT) {
    span.style.fontSize = `${percent}%`;
    if (measureWidth(span) <= measureWidth(span.parentElement!) + TOLERANCE_PX) return;
  }
}

function FittingSpan({ children }: { children: ReactNode }): ReactNode {
  const spanRef = useRef<HTMLSpanElement>(null);
  useLayoutEffect(() => {
    const span = spanRef.current!;
    // Resizing an element inside its own observer's callback raises an error event.
    const observer = new ResizeObserver(() => requestAnimationFrame(() => fitToParent(span)));
    observer.observe(span.parentElement!);
    return () => observer.disconnect();
  }, [children]);
  return (
    <span ref={spanRef} style={{ fontSize: '100%' }}>
      {children}
    </span>
  );
}

export function FittingText({ adjustsFontSizeToFit, children, ...props }: TextProps): ReactNode {
  return (
    <Text {...props}>
      {adjustsFontSizeToFit ? <FittingSpan>{children}</FittingSpan> : children}
    </Text>
  );
}
