import type { ReactNode } from 'react';

import { TextSection } from '@/components/ui';

export function InstructionsSection({ text }: { text: string }): ReactNode {
  return <TextSection title="From the office" text={text} />;
}
