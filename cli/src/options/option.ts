import { Option, type Command } from 'commander'

const YES = /^(1|true|yes|on)$/i
const NO = /^(0|false|no|off)$/i

/** `--bind-address` is also HOMECAM_BIND_ADDRESS. An empty variable counts as not set. */
export function option(flags: string, description: string) {
  const made = new Option(flags, description)
  const variable = `HOMECAM_${made.name().toUpperCase().replaceAll('-', '_')}`
  if (process.env[variable]?.trim() === '') delete process.env[variable]
  return made.env(variable)
}

/** Repeatable on the command line, and one to a line in its variable. */
export function listOption(flags: string, description: string, parse = (text: string) => text) {
  return option(flags, description).argParser((text, earlier: string[] = []) => {
    const lines = text.trimEnd().split('\n')
    return [...earlier, ...lines.map((line) => parse(line.trim()))]
  })
}

/** Commander turns a switch on for any value of its variable, even "false". */
export function readSwitchVariables(command: Command) {
  for (const each of command.options) {
    const name = each.attributeName()
    if (!each.isBoolean() || command.getOptionValueSource(name) !== 'env') continue
    const value = process.env[each.envVar!]!.trim()
    if (!YES.test(value) && !NO.test(value))
      command.error(`error: ${each.envVar} must be true or false`)
    command.setOptionValue(name, YES.test(value))
  }
}
