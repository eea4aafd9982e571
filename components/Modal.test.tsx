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

test('a sheet waits while a sibling is open', async () => {
  await renderScreen(
    <>
      <BottomSheet isVisible title="First" onClose={jest.fn()} />
      <BottomSheet isVisible title="Second" onClose={jest.fn()} />
    </>,
  );

  expect(screen.getByText('First')).toBeOnTheScreen();
  expect(screen.queryByText('Second')).toBeNull();
});

function SheetWithNestedDialog() {
  const [isVisible, setIsVisible] = useState(true);
  return (
    <BottomSheet title="Outer" isVisible={isVisible} onClose={jest.fn()}>
      <Dialog
        isVisible
        title="Inner"
        confirmLabel="Close both"
        onConfirm={() => setIsVisible(false)}
        onClose={jest.fn()}
      />
    </BottomSheet>
  );
}

test('a sheet is dismissed only after its nested dialog', async () => {
  await renderScreen(<SheetWithNestedDialog />);
  const countTitles = () => screen.queryAllByText(/Outer|Inner/, { hidden: true }).length;

  fireEvent.press(screen.getByRole('button', { name: 'Close both' }));
  expect(countTitles()).toBe(1);

  await act(() => jest.advanceTimersByTimeAsync(600));
  expect(countTitles()).toBe(0);
});
