import { useTranslation } from 'react-i18next'
import { Text } from '@/components/ui/text'
import { knowsPassword } from '@/lib/gallery/owner-proof'
import { useOwnMedia } from '@/lib/gallery/use-own-media'

/** After a sign-in by mailed code there is no password that could unlock the captures later. */
export function SaveFirstNote() {
  const { t } = useTranslation()
  const [media] = useOwnMedia()
  if (!media || knowsPassword(media.ownerId)) return null
  return <Text variant="caption">{t('gallery.left.saveFirst')}</Text>
}
