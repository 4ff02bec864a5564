import { createContext, use, type ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Text } from '@/components/ui/text'
import { cn } from '@/lib/base/theme/cn'
import { lossNotes } from '@/lib/gallery/describe'
import type { LocalMedia } from '@/lib/gallery/media'

interface Bars {
  /** On a phone's side the picture has the whole screen, and the bars lie over it. */
  overPicture: boolean
  hidden: boolean
  /** For a tap on the picture, while the bars cover some of it. */
  toggle?(): void
}

export const ViewerBars = createContext<Bars>({ overPicture: false, hidden: false })

interface Props {
  media: LocalMedia
  footer?: ReactNode
  withNotes?: boolean
  children: ReactNode
}

/** One layout for every page of the viewer, so that the picture keeps its place in a swipe. */
export function PageFrame({ media, footer, withNotes = true, children }: Props) {
  const { overPicture, hidden } = use(ViewerBars)
  const { bottom } = useSafeAreaInsets()
  const notes = withNotes ? lossNotes(media) : []
  const empty = !footer && notes.length === 0
  return (
    <>
      <View className="flex-1">{children}</View>
      <View
        className={cn(
          overPicture && 'absolute inset-x-0 bottom-0 bg-video/70',
          overPicture && (hidden || empty) && 'hidden'
        )}
        style={{ paddingBottom: overPicture ? bottom : 0 }}>
        {notes.map((note) => (
          <Text
            key={note}
            tabular
            variant="caption"
            numberOfLines={overPicture ? 2 : 4}
            className="px-4 pt-1 text-center text-video-warn">
            {note}
          </Text>
        ))}
        <View
          className={cn(
            'w-full max-w-3xl justify-center self-center px-3 py-1',
            !overPicture && 'min-h-[60px]'
          )}>
          {footer}
        </View>
      </View>
    </>
  )
}

/** Takes the taps on a picture: for the bars where they cover it, and else for `onTap`. */
export function PictureTap({ onTap }: { onTap?(): void }) {
  const onPress = use(ViewerBars).toggle ?? onTap
  return <Pressable aria-hidden tabIndex={-1} className="absolute inset-0" onPress={onPress} />
}
