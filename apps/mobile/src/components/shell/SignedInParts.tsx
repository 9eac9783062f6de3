import { UploadsHost } from '@/components/uploads/UploadsHost';

/** What runs, or floats, over every signed-in screen. */
export function SignedInParts() {
  return (
    <>
      <UploadsHost />
    </>
  );
}
