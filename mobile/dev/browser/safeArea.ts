/**
 * Gives the page a phone's insets. react-native-safe-area-context measures an element whose
 * padding is env(safe-area-inset-*), which is 0 in a desktop browser and cannot be set by a page.
 */
export function emulateSafeArea(): void {
  const style = document.createElement('style');
  style.textContent = '[style*="safe-area-inset-top"] { padding: 47px 0 34px !important; }';
  document.head.append(style);
}
