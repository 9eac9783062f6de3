import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { PdfPages } from '@/components/files/PdfPages';
import { IconWell } from '@/components/Icon';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { centredColumn, floatingSurface } from '@/theme/surfaces';
import { layout, radius, space } from '@/theme/tokens';
import { makeStyles } from '@/theme/usePalette';

interface PdfViewProps {
  uri: string;
  password: string | undefined;
  onPassword: (password: string) => void;
}

export function PdfView({ uri, password, onPassword }: PdfViewProps) {
  const styles = useStyles();
  const [place, setPlace] = useState<string>();
  const [failure, setFailure] = useState<'password' | 'unreadable'>();

  if (failure === 'password') {
    const unlock = (typed: string) => {
      onPassword(typed);
      setFailure(undefined);
    };
    return <PasswordForm wrong={password} onSubmit={unlock} />;
  }
  if (failure) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title="This PDF could not be shown"
        message="Share it to open it in another app."
        action={{ label: 'Try again', onPress: () => setFailure(undefined) }}
      />
    );
  }
  return (
    <>
      <PdfPages
        uri={uri}
        password={password}
        onPage={(page, count) => setPlace(`Page ${page} of ${count}`)}
        onFailure={setFailure}
      />
      {place && (
        <View style={styles.place}>
          <Text variant="mono" tone="text">
            {place}
          </Text>
        </View>
      )}
    </>
  );
}

function PasswordForm({ wrong, onSubmit }: { wrong: string | undefined; onSubmit: (password: string) => void }) {
  const styles = useStyles();
  const [typed, setTyped] = useState(wrong ?? '');
  const submit = () => typed && onSubmit(typed);
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.form}>
      <View style={styles.lead}>
        <IconWell name="lock-closed-outline" size={56} round />
        <Text variant="heading" role="heading" aria-level={2} centered>
          This PDF has a password
        </Text>
      </View>
      <TextField
        label="Password"
        value={typed}
        onChangeText={setTyped}
        error={typed === wrong ? 'That password does not open it' : undefined}
        secureTextEntry
        autoComplete="off"
        autoCapitalize="none"
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <Button label="Open" disabled={!typed} onPress={submit} />
    </ScrollView>
  );
}

const useStyles = makeStyles((colors) => ({
  place: {
    ...floatingSurface(colors),
    position: 'absolute',
    left: space.lg,
    bottom: space.lg + 2,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    pointerEvents: 'none',
    borderRadius: radius.full,
    backgroundColor: colors.inset,
  },
  form: { ...centredColumn(400), gap: space.lg, padding: layout.gutter, paddingTop: space.xxl },
  lead: { alignItems: 'center', gap: space.md },
}));
