import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { FieldFrame, type FieldFrameProps } from '@/components/FieldFrame';
import { FileRow } from '@/components/files/FileRow';
import { space } from '@/theme/tokens';
import { pickFiles } from '@/uploads/pickFiles';
import { useRecoveredPick } from '@/uploads/recoveredPicks';

interface AttachmentFieldProps extends FieldFrameProps {
  photo: boolean;
  sectionId: string;
  /** Names this field of this record, so that a pick still finds it if Android restarts the app meanwhile. */
  purpose?: string;
  value: string | null;
  onChange: (fileId: string | null) => void;
}

export function AttachmentField({ photo, sectionId, purpose, value, onChange, ...frame }: AttachmentFieldProps) {
  const take = ([file]: { id: string }[]) => file && onChange(file.id);
  useRecoveredPick(purpose, take);
  const pick = () => pickFiles({ kind: photo ? 'photos' : 'any', title: frame.label, sectionId, purpose }).then(take);
  const action = value ? 'Replace' : photo ? 'Add a photo' : 'Add a file';
  return (
    <FieldFrame {...frame}>
      <View style={styles.stack}>
        {value ? <FileRow fileId={value} onRemove={() => onChange(null)} /> : null}
        <Button
          variant={value ? 'text' : 'secondary'}
          icon={value ? 'swap-horizontal' : photo ? 'image-outline' : 'document-attach-outline'}
          label={action}
          accessibilityLabel={`${frame.label}: ${action}`}
          onPress={pick}
          style={!!value && styles.replace}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ stack: { gap: space.xs }, replace: { alignSelf: 'flex-start' } });
