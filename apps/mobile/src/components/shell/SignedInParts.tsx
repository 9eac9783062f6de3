/** What runs, or floats, over every signed-in screen. */
export function SignedInParts() {
  return <></>;
}
