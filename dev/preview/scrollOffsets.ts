/**
 * Makes `Element.scroll` count `left` from the left edge in a right-to-left layout, as
 * `ScrollView.scrollTo` does on a phone. A browser counts negative offsets from the right edge.
 */
export function installPhoneScrollOffsets(): void {
  Element.prototype.scroll = function (
    this: Element,
    target?: ScrollToOptions | number,
    top?: number,
  ): void {
    const options = typeof target === 'number' ? { left: target, top } : { ...target };
    if (options.left !== undefined && getComputedStyle(this).direction === 'rtl') {
      options.left -= this.scrollWidth - this.clientWidth;
    }
    // react-native-web overrides the element's own `scrollTo` with one that calls `scroll`.
    Element.prototype.scrollTo.bind(this)(options);
  };
}
