import { useState, type ReactNode } from 'react';
import { Modal } from 'react-native';

import { useDebouncedValue } from '@/hooks/use-debounced-value';

import { Header, Screen, SearchField, Toolbar } from '../ui';

interface PickerModalProps {
  title: string;
  /** Omitted for a list that is too short to need a search. */
  searchLabel?: string;
  onClose: () => void;
  /** Renders the list of choices that match `search`. */
  children: (search: string) => ReactNode;
}

/** A full-screen list to pick from. It is open for as long as it is mounted. */
export function PickerModal({
  title,
  searchLabel,
  onClose,
  children,
}: PickerModalProps): ReactNode {
  const [search, setSearch] = useState('');
  const debouncedSearch = useDebouncedValue(search);
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="slide"
      onRequestClose={onClose}
    >
      <Screen>
        <Header title={title} onBack={onClose} />
        {searchLabel ? (
          <Toolbar>
            <SearchField
              label={searchLabel}
              value={search}
              onChangeText={setSearch}
            />
          </Toolbar>
        ) : null}
        {children(debouncedSearch)}
      </Screen>
    </Modal>
  );
}
