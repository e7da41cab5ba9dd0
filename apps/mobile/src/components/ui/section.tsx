import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme';

import { Card } from './card';
import { Text } from './text';

interface SectionLabelProps {
  title: string;
  detail?: string;
}

export function SectionLabel({ title, detail }: SectionLabelProps): ReactNode {
  return (
    <View style={styles.label}>
      <Text role="heading" variant="label" color="neutral" style={styles.title}>
        {title}
      </Text>
      {detail ? (
        <Text variant="caption" color="muted">
          {detail}
        </Text>
      ) : null}
    </View>
  );
}

export function Section({
  children,
  ...label
}: SectionLabelProps & { children?: ReactNode }): ReactNode {
  return (
    <View style={styles.section}>
      <SectionLabel {...label} />
      {children}
    </View>
  );
}

/** A section that holds one paragraph. Renders nothing if `text` is blank. */
export function TextSection({
  title,
  text,
}: {
  title: string;
  text: string;
}): ReactNode {
  if (!text.trim()) return null;
  return (
    <Section title={title}>
      <Card>
        <Text selectable>{text}</Text>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  title: { flex: 1 },
  section: { gap: space.sm, paddingTop: space.xs },
});
