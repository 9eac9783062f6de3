import { Banner } from '@/components/Banner';

/** Shown between Send and the arrival of the last attachment. */
export function UploadWait({ onCancel }: { onCancel: () => void }) {
  return (
    <Banner
      tone="accent"
      icon="cloud-upload-outline"
      title="Waiting for the attachments"
      action={{ label: 'Cancel', onPress: onCancel }}
    />
  );
}
