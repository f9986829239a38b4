import type {ReactElement} from 'react';
import {HolderButton} from '../../components/HolderButton';
import {HolderGate} from '../../components/HolderGate';
import {Screen} from '../../components/Screen';

export function AboutScreen(): ReactElement {
  return (
    <HolderGate header={null} icon="calendar-outline">
      {() => <Screen header={<HolderButton />}>{null}</Screen>}
    </HolderGate>
  );
}
