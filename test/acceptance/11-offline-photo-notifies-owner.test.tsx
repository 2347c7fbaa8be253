import { render, screen } from '@testing-library/react-native';

import { App } from '../../App';
import type { Language } from '../../src/domain/language';
import { tapControl, waitUntilTextIsGone } from '../helpers/gestures';
import { launchApp } from '../helpers/launchApp';
import {
  giveJob,
  listNotificationTexts,
  openOwner,
  readJob,
  server,
  waitUntil,
} from '../helpers/staffShop';

test.each<[Language, string, RegExp]>([
  ['en', 'Linh added a finished photo to order #1', /^Activity/],
  ['vi', 'Linh đã thêm ảnh thành phẩm vào đơn #1', /^Hoạt động/],
])(
  'a photo that English-reading staff add offline reaches an owner who reads %s',
  async (language, expectedText, activityButton) => {
    const owner = await openOwner({}, language);
    const staff = await launchApp({ serverUrl: server.url, prepare: (app) => giveJob(owner, app) });
    await waitUntil(() =>
      expect(listNotificationTexts(staff)).toContain('Tiệm Hoa Mộc Lan assigned order #1 to you'),
    );
    await tapControl('Nguyễn Thu Hà');

    staff.services.networkMonitor.setOnline(false);
    await tapControl('Add finished photo');
    await tapControl('Take a photo');
    expect(await screen.findByText('1 change waiting')).toBeOnTheScreen();
    staff.services.networkMonitor.setOnline(true);
    await waitUntil(async () => expect((await readJob(staff))?.hasPendingChanges).toBe(false));
    await waitUntilTextIsGone('1 change waiting');

    screen.unmount();
    render(<App services={owner.services} />);
    await waitUntil(() => expect(listNotificationTexts(owner)).toContain(expectedText));
    await tapControl(activityButton);
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    await waitUntil(async () =>
      expect(await owner.services.photoStorage.listPhotoIds()).toHaveLength(1),
    );
  },
);
