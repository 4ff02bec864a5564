import { View } from 'react-native'
import { Card } from '@/components/ui/card'
import { Text } from '@/components/ui/text'
import { cn } from '@/lib/base/theme/cn'
import type { Fact } from '@/lib/live/screen/facts'
import { Section } from './section'

export function FactList({ title, facts }: { title: string; facts: Fact[] }) {
  return (
    <Section title={title}>
      <Card>
        {facts.map(([name, value], index) => (
          <View
            key={name}
            accessible
            className={cn(
              'flex-row flex-wrap justify-between gap-x-4 px-3 py-2.5',
              index > 0 && 'border-t border-border'
            )}>
            <Text className="text-sm text-muted">{name}</Text>
            <Text tabular variant="label" className="shrink">
              {value}
            </Text>
          </View>
        ))}
      </Card>
    </Section>
  )
}
