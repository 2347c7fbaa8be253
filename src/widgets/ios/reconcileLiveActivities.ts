/** The part of expo-widgets' `LiveActivityFactory` that is used here. */
export interface ActivityFactory<Props> {
  getInstances(): {
    update(props: Props): Promise<void>;
    end(policy: 'immediate'): Promise<void>;
  }[];
  start(props: Props): unknown;
}

/**
 * Leaves one live activity for each of `expectedProps`. An activity's props cannot be read back, so
 * the running ones are reused by index, and the link to the order is a prop like the rest. If iOS
 * refuses to start another, the ones that are missing are the last of `expectedProps`.
 */
export async function reconcileLiveActivities<Props>(
  factory: ActivityFactory<Props>,
  expectedProps: readonly Props[],
  isInForeground: boolean,
): Promise<void> {
  const activities = factory.getInstances();
  await Promise.all(
    activities.map((activity, index) => {
      const props = expectedProps[index];
      return props === undefined ? activity.end('immediate') : activity.update(props);
    }),
  );
  // iOS starts a live activity only while the app is in the foreground.
  if (!isInForeground) return;
  for (const props of expectedProps.slice(activities.length)) factory.start(props);
}
