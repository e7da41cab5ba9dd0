import type { ReactNode } from 'react';
import { Modal } from 'react-native';

import {
  Button,
  ButtonRow,
  Header,
  Screen,
  ScrollContent,
} from '@/components/ui';

interface DraftModalProps {
  title: string;
  hasText: boolean;
  /** Called once the modal is on screen, when an input can take the focus. */
  onShow: () => void;
  onSubmit: () => void;
  onClose: () => void;
  secondaryButton?: ReactNode;
  children: ReactNode;
}

/**
 * A form for one part of the draft. Going back keeps what was typed, as Done does,
 * because a discard prompt cannot be stacked on a modal.
 */
export function DraftModal({
  title,
  hasText,
  onShow,
  onSubmit,
  onClose,
  secondaryButton,
  children,
}: DraftModalProps): ReactNode {
  const goBack = hasText ? onSubmit : onClose;
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="slide"
      onShow={onShow}
      onRequestClose={() => goBack()}
    >
      <Screen
        footer={
          <ButtonRow>
            {secondaryButton}
            <Button label="Done" variant="primary" onPress={onSubmit} />
          </ButtonRow>
        }
      >
        <Header title={title} onBack={goBack} />
        <ScrollContent>{children}</ScrollContent>
      </Screen>
    </Modal>
  );
}
