import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';

import {
  IconTile,
  Row,
  RowGroup,
  Section,
  type IconName,
} from '@/components/ui';
import type { ColorRole } from '@/theme';

export interface AdminLink {
  title: string;
  subtitle: string | null;
  icon: IconName;
  colorRole?: ColorRole;
  href: Href;
}

interface LinkSectionProps {
  title: string;
  links: AdminLink[];
  /** Shown when there are no links. Without it, the section is hidden then. */
  emptyRow?: ReactNode;
}

export function LinkSection({
  title,
  links,
  emptyRow,
}: LinkSectionProps): ReactNode {
  if (links.length === 0 && !emptyRow) return null;
  return (
    <Section title={title}>
      <RowGroup>
        {links.length === 0 && emptyRow}
        {links.map((link) => (
          <Row
            key={link.title}
            leading={<IconTile name={link.icon} colorRole={link.colorRole} />}
            title={link.title}
            subtitle={link.subtitle}
            onPress={() => router.navigate(link.href)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
