import { reconcileLiveActivities, type ActivityFactory } from './reconcileLiveActivities';

function createFactory(runningProps: string[], limit = 5) {
  let activities = runningProps.map((props) => ({ props }));
  const factory: ActivityFactory<string> = {
    getInstances: () =>
      activities.map((activity) => ({
        update: async (props) => void (activity.props = props),
        end: async () => void (activities = activities.filter((other) => other !== activity)),
      })),
    start(props) {
      if (activities.length >= limit) throw new Error('Too many activities.');
      activities.push({ props });
    },
  };
  return { factory, getShownProps: () => activities.map(({ props }) => props) };
}

test.each([
  ['starts the missing activities', ['a'], ['a', 'b']],
  ['ends the surplus activities', ['a', 'b', 'c'], ['b']],
])('reconciling %s', async (_title, runningProps, expectedProps) => {
  const { factory, getShownProps } = createFactory(runningProps);

  await reconcileLiveActivities(factory, expectedProps, true);

  expect(getShownProps()).toEqual(expectedProps);
});

test('no activity is started in the background', async () => {
  const { factory, getShownProps } = createFactory([]);

  await reconcileLiveActivities(factory, ['a'], false);

  expect(getShownProps()).toEqual([]);
});

test('at the system limit the soonest deliveries replace later ones', async () => {
  const { factory, getShownProps } = createFactory(['b', 'c'], 2);

  await expect(reconcileLiveActivities(factory, ['a', 'b', 'c'], true)).rejects.toThrow();

  expect(getShownProps()).toEqual(['a', 'b']);
});
