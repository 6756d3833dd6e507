import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { Modal, type ModalProps } from 'react-native';

/** A modal that hides with its route. Otherwise it would cover a page that a notification opens. */
export function RouteModal(modalProps: ModalProps): ReactElement {
  return (
    <Modal statusBarTranslucent navigationBarTranslucent visible={useIsFocused()} {...modalProps} />
  );
}
