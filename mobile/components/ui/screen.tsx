import ArrowLeft from 'lucide-react-native/icons/arrow-left'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { goBack } from '@/lib/base/navigation'
import { IconButton } from './icon-button'
import { Text } from './text'
import { TitlePlace } from './toast-host'

interface Props {
  title?: string
  subtitle?: string
  /** A screen above the tabs: it has a Back button, and keeps clear of the home bar itself. */
  back?: boolean
  actions?: ReactNode
  children: ReactNode
}

export function Screen({ title, subtitle, back, actions, children }: Props) {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  return (
    <View
      className="flex-1 bg-page"
      style={{
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
        paddingBottom: back ? insets.bottom : 0,
      }}>
      <View className="w-full max-w-page flex-1 self-center">
        {title !== undefined && (
          <View className="min-h-[68px] flex-row items-center gap-1 px-4 py-3 low:min-h-14 low:py-1.5">
            {back && (
              <IconButton
                icon={ArrowLeft}
                label={t('common.back')}
                className="-ml-2.5"
                onPress={goBack}
              />
            )}
            <TitlePlace>
              <Text role="heading" variant={back ? 'heading' : 'title'} numberOfLines={1}>
                {title}
              </Text>
              {subtitle !== undefined && (
                <Text variant="caption" numberOfLines={1}>
                  {subtitle}
                </Text>
              )}
            </TitlePlace>
            {actions}
          </View>
        )}
        {children}
      </View>
    </View>
  )
}
