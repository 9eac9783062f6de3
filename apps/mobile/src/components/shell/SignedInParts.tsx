import { PhotoAdditions } from '@/components/content/PhotoAdditions';
import { UploadsHost } from '@/components/uploads/UploadsHost';

/** What runs, or floats, over every signed-in screen. */
export function SignedInParts() {
  return (
    <>
      <UploadsHost />
      <PhotoAdditions />
    </>
  );
}
