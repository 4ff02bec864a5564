import type { LucideIcon } from 'lucide-react-native'
import Check from 'lucide-react-native/icons/check'
import Play from 'lucide-react-native/icons/play'
import { memo } from 'react'
import { Pressable, View } from 'react-native'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { cn } from '@/lib/base/theme/cn'
import {
  accessibleName,
  channelLabel,
  flagLabels,
  lengthLabel,
  timeLabel,
} from '@/lib/gallery/describe'
import type { LocalMedia } from '@/lib/gallery/media'
import { Poster } from './poster'
import { TransferBar } from './transfer-bar'

interface Props {
  media: LocalMedia
  /** Undefined unless the user is selecting. */
  checked?: boolean
  onPress(media: LocalMedia): void
  onLongPress?(media: LocalMedia): void
}

/** As wide as its parent. */
export const MediaTile = memo(function MediaTile({ media, checked, onPress, onLongPress }: Props) {
  const [length, channel] = [lengthLabel(media), channelLabel(media, 'short')]
  const [flag] = flagLabels(media)
  return (
    <Pressable
      role={checked === undefined ? 'button' : 'checkbox'}
      aria-checked={checked}
      aria-label={accessibleName(media)}
      onPress={() => onPress(media)}
      onLongPress={onLongPress && (() => onLongPress(media))}
      className="aspect-[4/3] w-full overflow-hidden rounded-lg bg-video active:opacity-70">
      <Poster media={media} />
      <View className="flex-1 justify-between p-1">
        <View className="flex-row flex-wrap gap-x-0.5">
          {channel && <Tag text={channel} />}
          {flag && <Tag text={flag} alert={media.state === 'recording'} />}
        </View>
        <View className="flex-row flex-wrap-reverse justify-between">
          <Tag text={timeLabel(media)} />
          {length && <Tag text={length} icon={Play} />}
        </View>
      </View>
      <TransferBar media={media} />
      {checked !== undefined && <CheckMark checked={checked} />}
    </Pressable>
  )
})

function Tag({ text, icon, alert }: { text: string; icon?: LucideIcon; alert?: boolean }) {
  return (
    <View
      className={cn(
        'flex-row items-center gap-0.5 rounded px-1',
        alert ? 'bg-accent' : 'bg-video/70'
      )}>
      {icon && <Icon as={icon} tone="on-video" size={9} filled />}
      <Text
        tabular
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        className={cn(
          'text-[11px] font-medium leading-[18px]',
          alert ? 'text-on-accent' : 'text-on-video'
        )}>
        {text}
      </Text>
    </View>
  )
}

function CheckMark({ checked }: { checked: boolean }) {
  return (
    <View
      className={cn(
        'absolute inset-0 items-end rounded-lg border-[3px] p-0.5',
        checked ? 'border-accent bg-accent/20' : 'border-transparent'
      )}>
      <View
        className={cn(
          'h-6 w-6 items-center justify-center rounded-full border-2 border-on-video',
          checked ? 'bg-accent' : 'bg-video/40'
        )}>
        {checked && <Icon as={Check} tone="on-accent" size={14} />}
      </View>
    </View>
  )
}
