import type { ReactNode } from 'react';

import { IconButton } from '../ui';

export function TorchButton({
  isOn,
  onChange,
}: {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}): ReactNode {
  return (
    <IconButton
      icon="flashlight"
      label={isOn ? 'Turn the torch off' : 'Turn the torch on'}
      color={isOn ? 'onPrimary' : 'text'}
      fill={isOn ? 'primary' : 'control'}
      isRound
      onPress={() => onChange(!isOn)}
    />
  );
}
