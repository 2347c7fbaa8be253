import { createFakeServices } from '../../test/fakes/createFakeServices';
import type { Services } from '../services/services';
import { trackSystemUi } from '../services/trackSystemUi';
import { SYSTEM_UI_TIMEOUT_MS, watchAppLock } from './watchAppLock';

const SHARED_FILE = { uri: 'file:///invoice.png', mimeType: 'image/png', title: 'Invoice' };

function startWatching() {
  const services = createFakeServices();
  const listener = { onLock: jest.fn(), onPromptDue: jest.fn(), onObscuredChange: jest.fn() };
  watchAppLock(services, false, listener);
  return { services, listener, setState: services.appStateMonitor.setState };
}

function openSystemUi({ systemUiMonitor }: Services): void {
  void systemUiMonitor.track(() => new Promise(() => undefined));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('locks in the background', () => {
  const { listener, setState } = startWatching();
  setState('background');
  expect(listener.onLock).toHaveBeenCalledTimes(1);
});

test('prompts only after the return from the background', () => {
  const { listener, setState } = startWatching();
  setState('background');
  expect(listener.onPromptDue).not.toHaveBeenCalled();
  setState('active');
  expect(listener.onPromptDue).toHaveBeenCalledTimes(1);
});

test('a launch in the background prompts once the app is opened', () => {
  const services = createFakeServices();
  const listener = { onLock: jest.fn(), onPromptDue: jest.fn(), onObscuredChange: jest.fn() };
  services.appStateMonitor.setState('background');
  watchAppLock(services, true, listener);
  expect(listener.onPromptDue).not.toHaveBeenCalled();
  services.appStateMonitor.setState('active');
  expect(listener.onPromptDue).toHaveBeenCalledTimes(1);
});

test('the app switcher obscures the app without locking it', () => {
  const { listener, setState } = startWatching();
  setState('inactive');
  expect(listener.onObscuredChange).toHaveBeenLastCalledWith(true);
  expect(listener.onLock).not.toHaveBeenCalled();
});

test.each<[string, (services: Services) => unknown]>([
  ['the camera', ({ imagePicker }) => imagePicker.pickImage('camera')],
  ['the document picker', ({ documentStorage }) => documentStorage.pickDocument()],
  ['sharing a file', ({ fileSharer }) => fileSharer.shareFile(SHARED_FILE)],
  ['sharing text', ({ fileSharer }) => fileSharer.shareText('20 red roses')],
  ['the print dialog', ({ printer }) => printer.printHtml('<p>#1</p>')],
  ['the purchase sheet', ({ billing }) => billing.purchase('yearly')],
  [
    'the notification prompt',
    ({ notificationScheduler }) => notificationScheduler.requestPermission(),
  ],
])('%s does not lock', async (_name, open) => {
  const { services, listener, setState } = startWatching();
  await open(trackSystemUi(services));
  setState('background');
  setState('active');
  expect(listener.onLock).not.toHaveBeenCalled();
});

test('leaving the app after a share sheet has closed locks', async () => {
  const { services, listener, setState } = startWatching();
  await trackSystemUi(services).fileSharer.shareFile(SHARED_FILE);
  await jest.runAllTimersAsync();
  setState('background');
  expect(listener.onLock).toHaveBeenCalledTimes(1);
});

test('a long stay in another app locks, although a share sheet led there', () => {
  const { services, listener, setState } = startWatching();
  openSystemUi(services);
  setState('background');
  services.clock.advanceTime(SYSTEM_UI_TIMEOUT_MS + 1);
  setState('active');
  expect(listener.onLock).toHaveBeenCalledTimes(1);
});
