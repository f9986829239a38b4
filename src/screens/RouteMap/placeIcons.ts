import type {IconName} from '../../components/Icon';
import type {PointKind} from '../../map/route';

export const PLACE_ICONS: Record<PointKind, IconName> = {
  origin: 'play',
  destination: 'stop',
  begin: 'play',
  end: 'stop',
  border: 'flag',
  load: 'arrow-up',
  unload: 'arrow-down',
  loadUnload: 'swap-vertical',
  position: 'location',
};
