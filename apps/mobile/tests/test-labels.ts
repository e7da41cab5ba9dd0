import type { Label } from '@/features/labels/label';

export function createLabels(count: number): Label[] {
  return Array.from({ length: count }, (_, index) => ({
    lift: {
      name: `Lift ${index + 1}`,
      qrToken: String(index).padStart(22, 'a'),
      shortCode: '7K3M9QXD',
    },
    building: { name: 'Calder House', addressText: '14 Canal Street' },
  }));
}
