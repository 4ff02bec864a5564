export { AlertLink as default } from '@/components/alerts/alert-link'
