import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Role } from '@/api/generated';
import { ChoiceRow, RowGroup, Section } from '@/components/ui';
import { ROLE_LABELS } from '@/domain/labels';

const ROLE_OPTIONS: { role: Role; description: string }[] = [
  {
    role: 'technician',
    description: 'Does their own jobs and sees every lift',
  },
  { role: 'admin', description: 'Also manages jobs, lifts, plans and users' },
];

interface RoleChoicesProps {
  value: Role;
  onChange: (role: Role) => void;
}

export function RoleChoices({ value, onChange }: RoleChoicesProps): ReactNode {
  return (
    <Section title="Role">
      <View role="radiogroup" aria-label="Role">
        <RowGroup>
          {ROLE_OPTIONS.map(({ role, description }) => (
            <ChoiceRow
              key={role}
              kind="radio"
              title={ROLE_LABELS[role]}
              subtitle={description}
              isChecked={role === value}
              onPress={() => onChange(role)}
            />
          ))}
        </RowGroup>
      </View>
    </Section>
  );
}
