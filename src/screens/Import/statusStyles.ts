import type {IconName} from '../../components/Icon';
import type {Tone} from '../../theme/tokens';
import type {ImportStatus} from '../../transfer/types';

export const STATUS_STYLES: Record<ImportStatus, {icon: IconName; tone: Tone}> = {
  imported: {icon: 'checkmark-circle', tone: 'success'},
  partial: {icon: 'warning', tone: 'caution'},
  duplicate: {icon: 'checkmark-done-circle', tone: 'accent'},
  rejected: {icon: 'close-circle', tone: 'error'},
};
