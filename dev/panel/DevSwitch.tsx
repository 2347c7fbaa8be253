import { useState, type ReactNode } from 'react';

import { SwitchRow } from '../../src/components/SwitchRow';

interface DevSwitchProps {
  title: string;
  getValue: () => boolean;
  setValue: (isOn: boolean) => void;
}

/** A row that switches one state of a stand-in. */
export function DevSwitch({ title, getValue, setValue }: DevSwitchProps): ReactNode {
  const [isOn, setIsOn] = useState(getValue);
  return (
    <SwitchRow
      title={title}
      isOn={isOn}
      onChange={(value) => {
        setValue(value);
        setIsOn(value);
      }}
    />
  );
}
