import {Fragment, type ReactElement, type ReactNode} from 'react';
import {useActiveHolder} from '../hooks/useActiveHolder';
import type {CardHolder, Period} from '../timeline/types';
import type {IconName} from './Icon';
import {NoCardData} from './NoCardData';
import {Screen} from './Screen';

export type HolderWithData = CardHolder & {dataPeriod: Period};

function hasData(holder: CardHolder): holder is HolderWithData {
  return holder.dataPeriod !== null;
}

interface Props {
  /** The header and icon of the empty state. */
  header: ReactNode;
  icon: IconName;
  children: (holder: HolderWithData) => ReactNode;
}

/**
 * Renders a screen for the active card holder, or an empty state that offers Import. A switch of
 * holder remounts the screen, so that no state or data of the previous holder remains.
 */
export function HolderGate({header, icon, children}: Props): ReactElement {
  const holder = useActiveHolder();
  if (holder && hasData(holder)) {
    return <Fragment key={holder.id}>{children(holder)}</Fragment>;
  }
  return (
    <Screen header={header}>
      <NoCardData icon={icon} cause={holder ? 'noDays' : 'noHolder'} />
    </Screen>
  );
}
