import {
  DEFAULT_SETTINGS,
  type DetectionSettings,
  type deviceEditSchema,
  type PlanChoice,
  type ServerToDevice,
  type Settings,
} from '@homecam/protocol'
import type { z } from 'zod'
import { describePlan, planOf, savePlan } from '../clips/plan'
import type { Context } from '../context'
import { inAccount } from '../database/in-account'
import type { DeviceRow } from '../database/tables'
import { changeDevice, describeDevice, existingDevices } from './devices'

export function settingsOf(row: DeviceRow): Settings {
  return row.settings === null ? DEFAULT_SETTINGS : (JSON.parse(row.settings) as Settings)
}

export function describeSettings(row: DeviceRow): DetectionSettings {
  return { deviceId: row.id, ...settingsOf(row) }
}

export async function saveSettings(context: Context, deviceId: string, settings: Settings) {
  const device = await changeDevice(context, deviceId, { settings: JSON.stringify(settings) })
  await pushConfig(context, device)
  return { deviceId, ...settings }
}

export async function editDevice(
  context: Context,
  id: string,
  { orientation, ...edit }: z.infer<typeof deviceEditSchema>
) {
  const change = { ...edit, orientation: orientation && JSON.stringify(orientation) }
  const device = await changeDevice(context, id, change)
  if (orientation || edit.timeZone) await pushConfig(context, device)
  return device
}

export async function editPlan(context: Context, device: DeviceRow, edit: Partial<PlanChoice>) {
  await inAccount(context, device.ownerId, (within) => savePlan(within, device, edit))
  await pushConfig(context, device)
  return describePlan(context, device)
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
