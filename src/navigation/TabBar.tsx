import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, View} from 'react-native';
import {AppText} from '../components/AppText';
import {Icon, type IconName} from '../components/Icon';
import {IMPORT_BUTTON_OVERHANG} from '../components/Screen';
import {Touchable} from '../components/Touchable';
import {createStylesHook} from '../theme/ThemeProvider';
import {MAX_CONTENT_WIDTH, SPACING} from '../theme/tokens';
import type {TabParamList} from './types';

const IMPORT_BUTTON_SIZE = 52;

/** iOS has no trait for a tab, so VoiceOver would not announce one as a control. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

const TAB_ICONS: Record<keyof TabParamList, {selected: IconName; unselected: IconName}> = {
  Dashboard: {selected: 'speedometer', unselected: 'speedometer-outline'},
  Calendar: {selected: 'calendar', unselected: 'calendar-outline'},
  Reports: {selected: 'document-text', unselected: 'document-text-outline'},
  Settings: {selected: 'settings', unselected: 'settings-outline'},
};

function TabLabel({
  label,
  isSelected = false,
}: {
  label: string;
  isSelected?: boolean;
}): ReactElement {
  return (
    <AppText
      variant="smallLabel"
      color={isSelected ? 'accent' : 'textMuted'}
      numberOfLines={1}
      maxFontSizeMultiplier={1}>
      {label}
    </AppText>
  );
}

/** Four tabs around the raised Import action. */
export function TabBar({state, navigation, insets}: BottomTabBarProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();

  function renderTab(name: keyof TabParamList): ReactElement {
    const isSelected = state.routes[state.index].name === name;
    const label = t(`tabs.${name}`);
    return (
      <Touchable
        role={TAB_ROLE}
        aria-label={label}
        aria-selected={isSelected}
        onPress={() => navigation.navigate(name)}
        style={styles.tab}>
        {isSelected && <View style={styles.indicator} />}
        <Icon
          name={TAB_ICONS[name][isSelected ? 'selected' : 'unselected']}
          size={24}
          color={isSelected ? 'accent' : 'textMuted'}
        />
        <TabLabel label={label} isSelected={isSelected} />
      </Touchable>
    );
  }

  return (
    <View style={[styles.bar, {paddingBottom: Math.max(insets.bottom, SPACING.small)}]}>
      <View style={styles.tabs}>
        {renderTab('Dashboard')}
        {renderTab('Calendar')}
        <Touchable
          aria-label={t('tabs.Import')}
          onPress={() => navigation.navigate('Import', {opensPicker: true})}
          style={[styles.tab, styles.importTab]}>
          <View style={styles.importButton}>
            <Icon name="add" size={30} color="onStrong" />
          </View>
          <TabLabel label={t('tabs.Import')} />
        </Touchable>
        {renderTab('Reports')}
        {renderTab('Settings')}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  bar: {backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.border},
  tabs: {alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH, flexDirection: 'row'},
  tab: {flex: 1, height: 52, alignItems: 'center', justifyContent: 'flex-end', gap: 3},
  importTab: {flex: 0.85, height: 52 + IMPORT_BUTTON_OVERHANG, marginTop: -IMPORT_BUTTON_OVERHANG},
  indicator: {
    position: 'absolute',
    top: 0,
    width: 22,
    height: 3,
    borderRadius: 2,
    backgroundColor: colors.accent,
  },
  importButton: {
    width: IMPORT_BUTTON_SIZE,
    height: IMPORT_BUTTON_SIZE,
    borderRadius: IMPORT_BUTTON_SIZE / 2,
    backgroundColor: colors.button,
    alignItems: 'center',
    justifyContent: 'center',
    boxShadow: `0 4px 10px ${colors.shadow}`,
  },
}));
