import { View } from 'react-native'
import { RoundControl } from '@/components/live/round-control'
import { Button } from '@/components/ui/button'
import { useTalkActions } from '@/lib/talk/use-talk-actions'

/** Wide, so that a thumb that holds one does not slip off. */
export function TalkButtons() {
  return (
    <View className="flex-row gap-3">
      {useTalkActions().map(({ name, active, ...action }) => (
        <Button
          key={name}
          variant={active ? 'primary' : 'secondary'}
          className="flex-1 gap-1.5 rounded-full px-2 web:select-none"
          {...action}
        />
      ))}
    </View>
  )
}

export function RoundTalkControls() {
  return useTalkActions().map(({ name, active, icon, ...action }) => (
    <RoundControl
      key={name}
      overPicture
      face={icon}
      variant={active ? 'primary' : undefined}
      {...action}
    />
  ))
}
