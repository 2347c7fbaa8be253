import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import type { ComponentProps, ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Text } from 'react-native';

import { LockContext } from '../hooks/useIsLocked';
import { createI18n } from '../i18n/createI18n';
import { BottomSheet } from './BottomSheet';

const i18n = createI18n('en');

function createSheet(
  props: Partial<ComponentProps<typeof BottomSheet>>,
  isLocked = false,
): ReactElement {
  return (
    <I18nextProvider i18n={i18n}>
      <LockContext value={{ isLocked, cover: null }}>
        <BottomSheet isVisible title="Payment" onClose={jest.fn()} {...props}>
          <Text>Amount</Text>
        </BottomSheet>
      </LockContext>
    </I18nextProvider>
  );
}

async function pressBackButton(): Promise<void> {
  fireEvent(await screen.findByText('Amount'), 'requestClose');
}

test('onHidden is called once after the sheet closes', async () => {
  const onHidden = jest.fn();
  render(createSheet({ onHidden }));

  screen.rerender(createSheet({ onHidden, isVisible: false }));

  await waitFor(() => expect(onHidden).toHaveBeenCalledTimes(1));
});

test('the back button closes the sheet', async () => {
  const onClose = jest.fn();
  render(createSheet({ onClose }));

  await pressBackButton();

  expect(onClose).toHaveBeenCalled();
});

test('the back button does not close the sheet while the app is locked', async () => {
  const onClose = jest.fn();
  render(createSheet({ onClose }, true));

  await pressBackButton();

  expect(onClose).not.toHaveBeenCalled();
});
