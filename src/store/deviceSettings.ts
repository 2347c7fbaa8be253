import { useCallback } from 'react';

import { getSettingTopic, readSetting, writeSetting } from '../db/deviceSettings';
import type { DeviceSetting } from '../domain/deviceSetting';
import { createTags, databaseApi, defineMutation } from './api';

interface SettingWrite {
  setting: DeviceSetting<unknown>;
  value: unknown;
}

const { useReadSettingQuery, useWriteSettingMutation } = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    readSetting: build.query<unknown, DeviceSetting<unknown>>({
      query: (setting) => (context) =>
        context.database.read((reader) => readSetting(reader, setting)),
      providesTags: (_value, _error, setting) => createTags([getSettingTopic(setting)]),
    }),
    writeSetting: defineMutation(build, (transaction, { setting, value }: SettingWrite) =>
      writeSetting(transaction, setting, value),
    ),
  }),
});

/** Returns the stored value, which is undefined until it has been read, and its setter. */
export function useDeviceSetting<Value>(
  setting: DeviceSetting<Value>,
): [Value | undefined, (value: Value) => Promise<void>] {
  const { data } = useReadSettingQuery(setting);
  const [write] = useWriteSettingMutation();
  const setValue = useCallback(
    (value: Value) => write({ setting, value }).unwrap(),
    [write, setting],
  );
  return [data as Value | undefined, setValue];
}
