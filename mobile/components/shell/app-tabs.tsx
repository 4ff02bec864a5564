import { Tabs } from 'expo-router/js-tabs'
import Bell from 'lucide-react-native/icons/bell'
import CircleUser from 'lucide-react-native/icons/circle-user'
import House from 'lucide-react-native/icons/house'
import Images from 'lucide-react-native/icons/images'
import { useTranslation } from 'react-i18next'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Icon } from '@/components/ui/icon'
import { useColors } from '@/lib/theme/use-colors'

const BAR_HEIGHT = 58
const TABS = [
  { route: 'index', name: 'devices', icon: House },
  { route: 'alerts', name: 'alerts', icon: Bell },
  { route: 'gallery', name: 'gallery', icon: Images },
  { route: 'account', name: 'account', icon: CircleUser },
] as const

export function AppTabs() {
  const { t } = useTranslation()
  const colors = useColors()
  const { bottom } = useSafeAreaInsets()
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.muted,
        tabBarStyle: { height: BAR_HEIGHT + bottom },
        tabBarLabelStyle: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
      }}>
      {TABS.map(({ route, name, icon }) => (
        <Tabs.Screen
          key={route}
          name={route}
          options={{
            title: t(`common.tabs.${name}`),
            tabBarAccessibilityLabel: t(`common.tabs.${name}`),
            tabBarIcon: ({ focused }) => (
              <Icon as={icon} size={24} tone={focused ? 'accent' : 'muted'} />
            ),
          }}
        />
      ))}
    </Tabs>
  )
}
