import type {Pin} from '../../map/pins';
import type {Route} from '../../map/route';
import type {Transform} from '../../map/transform';
import type {Box, Size} from '../../map/types';

export interface Camera {
  transform: Transform;
  /** True if the map itself reported `transform`, and so need not move there. */
  isReported: boolean;
}

/** What `MapView` passes to either map. */
export interface MapProps {
  route: Route;
  size: Size;
  /** The part of the map between the status bar and the sheet. */
  visibleBox: Box;
  camera: Camera;
  selectedPlaceIndex: number | null;
  onTransformChange: (transform: Transform) => void;
  onPinPress: (pin: Pin) => void;
}
