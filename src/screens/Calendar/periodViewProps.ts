import type {HolderWithData} from '../../components/HolderGate';
import type {Direction} from '../../components/SwipeArea';
import type {LocalDate} from '../../timeline/types';

export interface PeriodViewProps {
  holder: HolderWithData;
  /** The first date of the period. */
  date: LocalDate;
  onSwipe: (direction: Direction) => void;
  onDayPress: (date: LocalDate) => void;
}
