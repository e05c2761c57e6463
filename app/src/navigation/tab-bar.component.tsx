import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../shared/components/icon.component';
import { Tappable } from '../shared/components/tappable.component';
import { Text } from '../shared/components/text.component';
import type { TabRoutes } from '../shared/routes/routes.type';
import { space } from '../shared/theme/theme';
import { themedStyles } from '../shared/theme/theme.hook';

const ICONS = {
  Home: 'home',
  MyTickets: 'ticket',
  MyStation: 'train',
  Settings: 'settings',
} as const;

// The library's bar has a fixed height, which cuts off large text.
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabRoutes;
        const chosen = index === state.index;
        const ink = chosen ? 'accent' : 'muted';
        return (
          <Tappable
            key={name}
            role="tab"
            aria-selected={chosen}
            style={styles.tab}
            onPress={() => navigation.navigate(name)}
          >
            <Icon
              name={chosen ? ICONS[name] : `${ICONS[name]}-outline`}
              size={24}
              ink={ink}
            />
            <Text
              size="caption"
              centred
              bold={chosen}
              ink={ink}
              maxScale={1.15}
            >
              {t(`common.tabs.${name}`)}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(colours => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: colours.card,
    borderTopWidth: 1,
    borderTopColor: colours.hairline,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-start',
    paddingVertical: space.sm,
    paddingHorizontal: space.xs,
  },
}));
