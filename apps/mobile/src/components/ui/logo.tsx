import type { ReactNode } from 'react';
import { Circle, Path, Rect, Svg } from 'react-native-svg';

import { palettes } from '@/theme';

const { primary, onPrimary } = palettes.dark;

/** A sheave that carries a car and a counterweight. assets/ holds the same mark. */
export function Logo(): ReactNode {
  return (
    <Svg aria-hidden width={64} height={64} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={15} fill={primary} />
      <Circle
        cx={32}
        cy={22}
        r={11}
        fill="none"
        stroke={onPrimary}
        strokeWidth={4}
      />
      <Circle cx={32} cy={22} r={3.2} fill={onPrimary} />
      <Path d="M20.5 22V41M43.5 22V38" stroke={onPrimary} strokeWidth={3} />
      <Rect x={12.5} y={39} width={16} height={16} rx={3} fill={onPrimary} />
      <Rect x={39.5} y={36} width={8} height={12} rx={2} fill={onPrimary} />
    </Svg>
  );
}
