/** Stands in for `Text` in `AppText`, since react-native-web ignores `adjustsFontSizeToFit`. */
import { type ReactNode, useLayoutEffect, useRef } from 'react';
import { Text as WebText, type TextProps } from 'react-native';

// Element widths are rounded to whole pixels.
const ROUNDING_MARGIN = 1;

function fitToParent(span: HTMLElement): void {
  span.style.fontSize = '';
  const { clientWidth } = span.parentElement!;
  if (span.offsetWidth > clientWidth) {
    span.style.fontSize = `${(clientWidth - ROUNDING_MARGIN) / span.offsetWidth}em`;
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
  return <span ref={spanRef}>{children}</span>;
}

export function Text({ adjustsFontSizeToFit, children, ...props }: TextProps): ReactNode {
  return (
    <WebText {...props}>
      {adjustsFontSizeToFit ? <FittingSpan>{children}</FittingSpan> : children}
    </WebText>
  );
}
