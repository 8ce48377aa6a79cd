/** Renders nothing. */
export function FakeMapRenderer(): null {
  return null;
}
