import type { Scene, SceneContext } from '../scene';

type ScreenOpeners = Record<string, () => Promise<void>>;

/** The daily screens that read on opening, by screenshot name. */
async function listScreens({ findId, openScreen }: SceneContext): Promise<ScreenOpeners> {
  const orderId = await findId('orders');
  const customerId = await findId('customers');
  return {
    calendar: () => openScreen('Tabs', { screen: 'Calendar' }),
    shopping: () => openScreen('Tabs', { screen: 'Shopping' }),
    customers: () => openScreen('Tabs', { screen: 'Customers' }),
    stats: () => openScreen('Tabs', { screen: 'Stats' }),
    search: () => openScreen('Search'),
    order: () => openScreen('OrderDetail', { orderId }),
    statement: () => openScreen('Statement', { customerId }),
    wizard: () => openScreen('OrderWizard'),
  };
}

function createScene(state: 'loading' | 'error'): Scene {
  return {
    shop: 'normalDay',
    async run(context) {
      const screens = await listScreens(context);
      await context.page.evaluate(
        (switches) => void Object.assign(window.posybook.services.sqlDriver, switches),
        { isReadPaused: state === 'loading', isReadFailing: state === 'error' },
      );
      for (const [name, showScreen] of Object.entries(screens)) {
        await showScreen();
        if (state === 'error') await context.waitForText(context.t('common.loadFailedTitle'));
        await context.captureScreen(`${name}-${state}`);
      }
    },
  };
}

export const scenes: Scene[] = [createScene('loading'), createScene('error')];
