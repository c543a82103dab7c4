export function createFakePagePicker() {
  return {};
}
