import { Tabs } from 'expo-router/js-tabs'
import Bell from 'lucide-react-native/icons/bell'
import CircleUser from 'lucide-react-native/icons/circle-user'
import House from 'lucide-react-native/icons/house'
import Images from 'lucide-react-native/icons/images'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Icon } from '@/components/ui/icon'
import { useUnreadCount } from '@/lib/alerts/queries'
import { LOW_WINDOW_HEIGHT } from '@/lib/base/theme/tokens'
import { useColors } from '@/lib/base/theme/use-colors'
import { TabScene } from './tab-scene'

const BAR_HEIGHT = 60
const SIDE_RAIL_FROM = 1000
const SMALL_LABELS_BELOW = 360
const MAX_BADGE = 99
const TABS = [
  { route: 'index', name: 'devices', icon: House },
  { route: 'alerts', name: 'alerts', icon: Bell },
  { route: 'gallery', name: 'gallery', icon: Images },
  { route: 'account', name: 'account', icon: CircleUser },
] as const

export function AppTabs() {
  const { t, i18n } = useTranslation()
  const colors = useColors()
  const { bottom } = useSafeAreaInsets()
  const { width, height } = useWindowDimensions()
  const rail = width >= SIDE_RAIL_FROM || (width > height && height <= LOW_WINDOW_HEIGHT)
  const fontSize = width < SMALL_LABELS_BELOW ? 11 : 12
  const unread = useUnreadCount()
  const badge = unread > MAX_BADGE ? `${MAX_BADGE}+` : unread || undefined
  return (
    <Tabs
      // Lists keep their worded rows, so a new language starts them afresh.
      screenLayout={({ route, children }) => (
        <TabScene key={route.name === 'account' ? undefined : i18n.language}>{children}</TabScene>
      )}
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.muted,
        tabBarPosition: rail ? 'left' : 'bottom',
        tabBarVariant: rail ? 'material' : 'uikit',
        tabBarLabelPosition: 'below-icon',
        tabBarActiveBackgroundColor: rail ? colors.page : undefined,
        sceneStyle: { paddingBottom: rail ? bottom : 0 },
        tabBarStyle: rail ? undefined : { height: BAR_HEIGHT + bottom, paddingTop: 2 },
        tabBarBadgeStyle: {
          ...(unread > MAX_BADGE && { minWidth: 30 }),
          fontFamily: 'System',
          fontSize: 11,
          color: colors['on-accent'],
        },
        tabBarLabelStyle: { fontFamily: 'System', fontSize, lineHeight: 16, fontWeight: '600' },
      }}>
      {TABS.map(({ route, name, icon }) => (
        <Tabs.Screen
          key={route}
          name={route}
          options={{
            title: t(`common.tabs.${name}`),
            tabBarAccessibilityLabel: t(`common.tabs.${name}`),
            tabBarBadge: name === 'alerts' ? badge : undefined,
            tabBarIcon: ({ focused }) => (
              <Icon as={icon} size={24} tone={focused ? 'accent' : 'muted'} />
            ),
          }}
        />
      ))}
    </Tabs>
  )
}
