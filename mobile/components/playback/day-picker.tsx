import { addMonths } from 'date-fns/addMonths'
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval'
import { endOfMonth } from 'date-fns/endOfMonth'
import { startOfMonth } from 'date-fns/startOfMonth'
import Calendar from 'lucide-react-native/icons/calendar'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/ui/button'
import { Chip } from '@/components/ui/chip'
import { IconButton } from '@/components/ui/icon-button'
import { Sheet } from '@/components/ui/sheet'
import { Text } from '@/components/ui/text'
import { useNow } from '@/lib/base/use-now'
import { dayLabel, formatted } from '@/lib/gallery/describe'
import { firstWeekday } from '@/lib/platform/system-settings'
import type { Span } from '@/lib/playback/footage'
import { dayAround } from '@/lib/playback/timeline'

const WEEK = 7
const COLUMN = { width: '14.28%' } as const

interface Props {
  day: Span
  onChange(day: Span): void
}

export function DayPicker({ day, onChange }: Props) {
  const { t } = useTranslation()
  const now = useNow(60_000)
  const [open, setOpen] = useState(false)

  function pick(picked: Span) {
    setOpen(false)
    onChange(picked)
  }

  return (
    <View className="flex-row items-center gap-2">
      <IconButton
        icon={ChevronLeft}
        label={t('playback.previousDay')}
        onPress={() => onChange(dayAround(day.start - 1))}
      />
      <Button
        variant="ghost"
        icon={Calendar}
        label={dayLabel(day.start, now)}
        aria-label={t('playback.chooseDayNow', { day: dayLabel(day.start, now) })}
        className="flex-1"
        onPress={() => setOpen(true)}
      />
      <IconButton
        icon={ChevronRight}
        label={t('playback.nextDay')}
        disabled={day.end > now}
        onPress={() => onChange(dayAround(day.end))}
      />
      <Sheet open={open} title={t('playback.chooseDay')} onClose={() => setOpen(false)}>
        <Month day={day} now={now} onChange={pick} />
      </Sheet>
    </View>
  )
}

function Month({ day, now, onChange }: Props & { now: number }) {
  const { t, i18n } = useTranslation()
  const [month, setMonth] = useState(() => startOfMonth(day.start))
  const dates = eachDayOfInterval({ start: month, end: endOfMonth(month) })
  const blanks = (month.getDay() - firstWeekday(i18n.language) + WEEK) % WEEK
  return (
    <>
      <View className="flex-row items-center justify-between">
        <IconButton
          icon={ChevronLeft}
          label={t('playback.previousMonth')}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <Text className="font-semibold">{formatted(month, 'month')}</Text>
        <IconButton
          icon={ChevronRight}
          label={t('playback.nextMonth')}
          disabled={endOfMonth(month).getTime() > now}
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </View>
      <View className="-mx-3 flex-row flex-wrap gap-y-1">
        {dates.slice(WEEK - blanks, 2 * WEEK - blanks).map((date) => (
          <Text
            key={date.getDay()}
            aria-hidden
            variant="caption"
            className="text-center"
            style={COLUMN}>
            {formatted(date, 'weekday')}
          </Text>
        ))}
        {Array.from({ length: blanks }, (_, index) => (
          <View key={index} style={COLUMN} />
        ))}
        {dates.map((date) => (
          <View key={date.getTime()} className="items-center" style={COLUMN}>
            <Chip
              label={String(date.getDate())}
              aria-label={formatted(date, 'dayOfYear')}
              selected={date.getTime() === day.start}
              disabled={date.getTime() > now}
              className="px-0"
              onPress={() => onChange(dayAround(date.getTime()))}
            />
          </View>
        ))}
      </View>
    </>
  )
}
