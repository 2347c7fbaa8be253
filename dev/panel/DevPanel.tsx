import { useState, type ReactNode } from 'react';
import { Pressable, ScrollView } from 'react-native';

import { Button } from '../../src/components/Button';
import { Icon } from '../../src/components/Icon';
import { CaptureSection } from './CaptureSection';
import { ClockSection } from './ClockSection';
import { CloudSection } from './CloudSection';
import { DataSection } from './DataSection';
import { FaultSection } from './FaultSection';
import { ProSection } from './ProSection';
import { ReminderSection } from './ReminderSection';
import { StaffSection } from './StaffSection';

/** A tab at the screen's left edge that opens the development controls. */
export function DevPanel(): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  if (!isOpen) {
    return (
      <Pressable
        role="button"
        aria-label="Open the dev panel"
        onPress={() => setIsOpen(true)}
        className="absolute left-0 top-1/2 h-12 w-5 items-center justify-center rounded-r-lg bg-approval"
      >
        <Icon name="construct" size={12} color="surface" />
      </Pressable>
    );
  }
  return (
    <ScrollView className="absolute inset-0 bg-canvas" contentContainerClassName="gap-4 px-4 py-14">
      <Button label="Close the dev panel" variant="dark" onPress={() => setIsOpen(false)} />
      <DataSection onClose={() => setIsOpen(false)} />
      <ClockSection />
      <FaultSection />
      <CaptureSection />
      <ProSection onClose={() => setIsOpen(false)} />
      <ReminderSection />
      <CloudSection />
      <StaffSection />
    </ScrollView>
  );
}
