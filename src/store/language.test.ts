import { openTestDatabase } from '../../test/helpers/database';
import { startLanguageUpdates } from './language';

test('a failed read of the language setting leaves the language as it is', async () => {
  const context = await openTestDatabase([], { language: 'vi' });
  const stopUpdates = startLanguageUpdates(context);
  context.services.sqlDriver.onStatement = () => {
    throw new Error('disk I/O error');
  };
  context.services.appStateMonitor.setState('active');
  await new Promise((resolve) => setTimeout(resolve, 0));
  stopUpdates();
  expect(context.i18n.language).toBe('vi');
});
