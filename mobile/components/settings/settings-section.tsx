import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Section } from '@/components/live/section'
import { Banner } from '@/components/ui/banner'
import { Card } from '@/components/ui/card'
import { describeUnsaved } from '@/lib/base/api/request-error'
import { cn } from '@/lib/base/theme/cn'
import type { SaveFailure } from '@/lib/devices/settings/use-instant-save'

interface Props {
  title: string
  failure?: SaveFailure
  className?: string
  children: ReactNode
}

export function SettingsSection({ title, failure, className, children }: Props) {
  const { t } = useTranslation()
  return (
    <Section title={title}>
      <Card className={cn('gap-3 p-3', className)}>{children}</Card>
      {failure && (
        <Banner
          text={describeUnsaved(failure.error)}
          action={{ label: t('common.retry'), onPress: failure.retry }}
        />
      )}
    </Section>
  )
}
