import type { ManifestSection } from '@cms/contract/manifest';
import type { Level } from '@cms/contract/sections';
import { memberLevels, type UserDetail } from '@cms/contract/users';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { Group } from '@/components/Group';
import { Segments } from '@/components/Segments';
import { Text } from '@/components/Text';
import { levelOptions } from '@/components/users/words';
import { setPermission } from '@/services/users';
import { useWrite } from '@/services/useWrite';
import { useProject, useSections } from '@/stores/manifest';
import { space } from '@/theme/tokens';

export function SectionLevels({ user }: { user: UserDetail }) {
  const sections = useSections().filter((section) => memberLevels(section).length > 0);
  return (
    <Group label="Sections" note="Each choice is saved at once.">
      <Card divided>
        {sections.map((section) => (
          <SectionLevel key={section.id} user={user} section={section} />
        ))}
      </Card>
    </Group>
  );
}

function SectionLevel({ user, section }: { user: UserDetail; section: ManifestSection }) {
  const expired = useProject()?.licenceExpired;
  const save = useWrite({ send: setPermission });
  const [saving, setSaving] = useState<Level>();
  const levels = memberLevels(section);
  const stored = user.permissions[section.id] ?? 'none';

  async function choose(level: Level) {
    // Two saves in flight could reach the server in either order.
    if (saving) return;
    setSaving(level);
    await save.run({ userId: user.id, sectionId: section.id, level });
    setSaving(undefined);
  }

  return (
    <View style={styles.row}>
      <Text variant="row" style={styles.name}>
        {section.label}
      </Text>
      <View style={styles.choice}>
        <Segments
          label={section.label}
          options={levelOptions(levels)}
          value={saving ?? (levels.includes(stored) ? stored : 'read')}
          onChange={choose}
          disabled={expired}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.md,
  },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 100 },
  choice: { flexGrow: 1, flexBasis: 190, maxWidth: 320 },
});
