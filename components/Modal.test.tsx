import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { renderScreen } from '@/tests/renderScreen';

import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Dialog } from './Dialog';

function MenuWithConfirmation() {
  const [openModal, setOpenModal] = useState<'menu' | 'dialog' | null>('menu');
  const closeModal = () => setOpenModal(null);
  return (
    <>
      <BottomSheet title="Menu" isVisible={openModal === 'menu'} onClose={closeModal}>
        <Button label="Delete" onPress={() => setOpenModal('dialog')} />
      </BottomSheet>
      <Dialog
        title="Are you sure?"
        confirmLabel="Yes"
        isVisible={openModal === 'dialog'}
        onConfirm={closeModal}
        onClose={closeModal}
      />
    </>
  );
}

test('a dialog is presented only after the sheet has finished closing', async () => {
  await renderScreen(<MenuWithConfirmation />);

  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));
  expect(screen.queryByText('Are you sure?')).toBeNull();

  await act(() => jest.advanceTimersByTimeAsync(600));
  expect(screen.getByText('Are you sure?')).toBeOnTheScreen();
});

test('the Android back button closes a sheet', async () => {
  await renderScreen(<MenuWithConfirmation />);

  fireEvent(screen.getByText('Menu'), 'requestClose');

  expect(screen.queryByText('Menu')).toBeNull();
});

test('a dialog cannot be closed while its action runs', async () => {
  const onClose = jest.fn();
  await renderScreen(
    <Dialog
      isVisible
      isLoading
      title="Delete?"
      confirmLabel="Yes"
      onConfirm={jest.fn()}
      onClose={onClose}
    />,
  );

  fireEvent(screen.getByText('Delete?'), 'requestClose');

  expect(onClose).not.toHaveBeenCalled();
});
