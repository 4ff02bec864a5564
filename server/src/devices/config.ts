import { isDeepStrictEqual } from 'node:util'
import type {
  DetectionSettings,
  deviceEditSchema,
  PlanChoice,
  ServerToDevice,
  settingsSaveSchema,
} from '@homecam/protocol'
import type { z } from 'zod'
import { announceChange } from '../base/bus'
import { Refusal } from '../base/errors'
import { type Context, inAccount } from '../context'
import type { DeviceRow } from '../database/tables'
import { describePlan, planOf, savePlan } from './cloud-plan'
import {
  announceDevice,
  describeDevice,
  existingDevices,
  requireOwnDevice,
  settingsOf,
  updateDevice,
} from './devices'

/** Node accepts these, but lists them under former names, such as Asia/Calcutta, or not at all. */
const UNLISTED_ZONES = [
  'America/Nuuk',
  'Asia/Ho_Chi_Minh',
  'Asia/Kathmandu',
  'Asia/Kolkata',
  'Asia/Yangon',
  'Europe/Kyiv',
  'UTC',
]

export function describeSettings(row: DeviceRow): DetectionSettings {
  return { deviceId: row.id, ...settingsOf(row) }
}

export async function saveSettings(
  context: Context,
  device: DeviceRow,
  { replaces, ...settings }: z.infer<typeof settingsSaveSchema>
) {
  const saved = await reviseDevice(context, device, (row) => {
    refuseIfOvertaken(settingsOf(row), replaces, settings)
    return { settings: JSON.stringify(settings) }
  })
  await announceChange(context.bus, device.ownerId, 'settings', device.id)
  await pushConfig(context, device)
  return describeSettings(saved)
}

export async function editDevice(
  context: Context,
  device: DeviceRow,
  { replaces, orientation, ...edit }: z.infer<typeof deviceEditSchema>
) {
  const saved = await reviseDevice(context, device, (row) => {
    refuseIfOvertaken(row, replaces, edit)
    const turned = orientation && { ...describeDevice(row).orientation, ...orientation }
    return { ...edit, orientation: turned && JSON.stringify(turned) }
  })
  const described = await announceDevice(context, saved)
  // Alerts carry their device's name.
  if (saved.name !== device.name) await announceChange(context.bus, device.ownerId, 'alerts')
  if (orientation || edit.timeZone) await pushConfig(context, device)
  return described
}

export async function editPlan(context: Context, device: DeviceRow, edit: Partial<PlanChoice>) {
  await inAccount(context, device.ownerId, (within) => savePlan(within, device, edit))
  await announceChange(context.bus, device.ownerId, 'plan', device.id)
  await pushConfig(context, device)
  return describePlan(context, device)
}

/** A phone's engine cannot list them. */
export function listTimeZones() {
  return { items: [...new Set([...Intl.supportedValuesOf('timeZone'), ...UNLISTED_ZONES])] }
}

/** Read afresh, so that the last message holds the last change. */
export async function currentConfig(
  context: Context,
  id: string
): Promise<ServerToDevice | undefined> {
  const row = await existingDevices(context).where('id', '=', id).executeTakeFirst()
  if (!row) return undefined
  const { orientation, timeZone } = describeDevice(row)
  const plan = await planOf(context, id)
  return { type: 'config', settings: settingsOf(row), orientation, timeZone, plan }
}

/** One at a time, so that an earlier reading cannot overtake a later one. */
function pushConfig(context: Context, { id, ownerId }: Pick<DeviceRow, 'id' | 'ownerId'>) {
  return inAccount(context, ownerId, async (within) => {
    const config = await currentConfig(within, id)
    if (config) await context.bus.publish('device', id, config)
  })
}

/** No other edit comes between the reading that `revise` gets and the change that it gives. */
function reviseDevice(
  context: Context,
  { id, ownerId }: DeviceRow,
  revise: (row: DeviceRow) => Partial<DeviceRow>
) {
  return inAccount(context, ownerId, async (within) =>
    updateDevice(within.db, id, revise(await requireOwnDevice(within, ownerId, id)))
  )
}

/** A value that is already the wanted one passes, so that a save can be repeated. */
function refuseIfOvertaken<Values extends object>(
  stored: Values,
  replaces: Partial<Values> | undefined,
  wanted: Partial<Values>
) {
  for (const key in replaces) {
    if ([replaces[key], wanted[key]].some((value) => isDeepStrictEqual(value, stored[key])))
      continue
    throw new Refusal(409, 'changed_meanwhile', `Another save has changed ${key}. Read it again.`)
  }
}
