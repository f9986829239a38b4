import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton} from '../../components/IconButton';
import {OptionSheet} from '../../components/OptionSheet';
import {createStylesHook} from '../../theme/ThemeProvider';
import {MIN_TOUCH_SIZE, SPACING} from '../../theme/tokens';
import type {MapChoice, MapKind} from './useMapChoice';

/** From the top inset to the lower edge of the buttons. */
export const CONTROLS_HEIGHT = SPACING.small + MIN_TOUCH_SIZE;

const ZOOM_FACTOR = 2;
const MAP_KINDS: MapKind[] = ['tileMap', 'builtInMap'];

interface Props {
  choice: MapChoice;
  onZoom: (factor: number) => void;
  onFit: () => void;
}

/** One row of buttons above the map, so that the route has the full width. */
export function MapControls({choice, onZoom, onFit}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const {top, left, right} = useSafeAreaInsets();
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <View style={[styles.row, {top, left, right}]}>
      <View style={styles.group}>
        <IconButton icon="chevron-back" label={t('common.back')} onPress={navigation.goBack} />
      </View>
      <View style={styles.group}>
        {choice.canChoose && (
          <IconButton
            icon="layers-outline"
            label={t('map.chooseMap')}
            onPress={() => setIsChoosing(true)}
          />
        )}
        <IconButton
          icon="remove"
          label={t('common.zoomOut')}
          onPress={() => onZoom(1 / ZOOM_FACTOR)}
        />
        <IconButton icon="add" label={t('common.zoomIn')} onPress={() => onZoom(ZOOM_FACTOR)} />
        <IconButton icon="scan-outline" label={t('map.fitRoute')} onPress={onFit} />
      </View>
      {isChoosing && (
        <OptionSheet
          title={t('map.chooseMap')}
          options={MAP_KINDS.map(kind => ({
            value: kind,
            label: t(`map.${kind}.label`),
            description: t(`map.${kind}.description`),
          }))}
          value={choice.kind}
          onChange={choice.chooseKind}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  row: {
    position: 'absolute',
    paddingTop: SPACING.small,
    paddingHorizontal: SPACING.gap,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  group: {
    flexDirection: 'row',
    borderRadius: MIN_TOUCH_SIZE / 2,
    backgroundColor: colors.card,
    boxShadow: `0 0 0 1px ${colors.border}, 0 2px 8px ${colors.shadow}`,
  },
}));
